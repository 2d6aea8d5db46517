import {File, Paths} from 'expo-file-system';
import {printToFileAsync} from 'expo-print';
import {shareAsync} from 'expo-sharing';
import {Share} from 'react-native';

import type {SharingService} from '../DeviceServices';

const A4_POINTS = {width: 595, height: 842};
/** Only iOS reads these. Android takes its margins from the document's `@page` rule. */
const IOS_MARGIN_POINTS = {top: 48, right: 48, bottom: 48, left: 48};

export const sharing: SharingService = {
  async sharePdf(fileName, html) {
    const {uri} = await printToFileAsync({html, ...A4_POINTS, margins: IOS_MARGIN_POINTS});
    const file = new File(Paths.cache, fileName);
    await new File(uri).move(file, {overwrite: true});
    await shareAsync(file.uri, {mimeType: 'application/pdf', UTI: 'com.adobe.pdf'});
  },

  async shareCsv(fileName, csv) {
    const file = new File(Paths.cache, fileName);
    file.create({overwrite: true});
    file.write(csv);
    await shareAsync(file.uri, {mimeType: 'text/csv', UTI: 'public.comma-separated-values-text'});
  },

  async shareText(message) {
    await Share.share({message});
  },
};
