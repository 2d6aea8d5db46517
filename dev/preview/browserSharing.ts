import {showDialog} from './browserDialog';
import type {SharingService} from '../../src/device/DeviceServices';

/** A PDF opens in a new tab with the print dialog, and a CSV file is downloaded. */
export const browserSharing: SharingService = {
  async sharePdf(fileName, html) {
    const tab = window.open(URL.createObjectURL(new Blob([html], {type: 'text/html'})));
    tab?.addEventListener('load', () => {
      tab.document.title = fileName;
      tab.print();
    });
  },

  async shareCsv(fileName, csv) {
    const href = URL.createObjectURL(new Blob([csv], {type: 'text/csv'}));
    Object.assign(document.createElement('a'), {href, download: fileName}).click();
  },

  async shareText(message) {
    if (await showDialog({title: 'Share', message, confirmLabel: 'Copy'})) {
      await navigator.clipboard.writeText(message);
    }
  },
};
