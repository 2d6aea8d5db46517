import {File, Paths} from 'expo-file-system';
import {printToFileAsync} from 'expo-print';
import {shareAsync} from 'expo-sharing';
import {Share} from 'react-native';

import type {SharingService} from '../DeviceServices';

const A4_POINTS = {width: 595, height: 842};
/** Only iOS reads these. Android takes its margins from the document's `@page` rule. */
const IOS_MARGIN_POINTS = {top: 48, right: 48, bottom: 48, left: 48};

function writeCacheFile(fileName: string, content: string, encoding: 'utf8' | 'base64'): File {
  const file = new File(Paths.cache, fileName);
  file.create({overwrite: true});
  file.write(content, {encoding});
  return file;
}

export const sharing: SharingService = {
  async sharePdf(fileName, html) {
    // The printed file has a random name, and in Expo Go the app may not move it.
    const {base64} = await printToFileAsync({
      html,
      ...A4_POINTS,
      margins: IOS_MARGIN_POINTS,
      base64: true,
    });
    if (!base64) {
      throw new Error(`printToFileAsync returned no content for ${fileName}`);
    }
    const file = writeCacheFile(fileName, base64, 'base64');
    await shareAsync(file.uri, {mimeType: 'application/pdf', UTI: 'com.adobe.pdf'});
  },

  async shareCsv(fileName, csv) {
    const file = writeCacheFile(fileName, csv, 'utf8');
    await shareAsync(file.uri, {mimeType: 'text/csv', UTI: 'public.comma-separated-values-text'});
  },

  async shareText(message) {
    await Share.share({message});
  },
};
