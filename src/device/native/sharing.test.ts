import {File, Paths} from 'expo-file-system';
import {printToFileAsync} from 'expo-print';
import {shareAsync} from 'expo-sharing';
import {Share} from 'react-native';

import {sharing} from './sharing';

jest.mock('expo-print');
jest.mock('expo-sharing', () => ({shareAsync: jest.fn()}));

jest.mocked(printToFileAsync).mockImplementation(async options => {
  const base64 = Buffer.from(`PDF of ${options?.html}`).toString('base64');
  return {uri: 'file:///printed.pdf', numberOfPages: 1, base64};
});

it('prints an A4 page with margins', async () => {
  await sharing.sharePdf('summary.pdf', 'text');

  expect(printToFileAsync).toHaveBeenLastCalledWith({
    html: 'text',
    base64: true,
    width: 595,
    height: 842,
    margins: {top: 48, right: 48, bottom: 48, left: 48},
  });
});

describe.each([
  ['sharePdf', 'summary.pdf', 'application/pdf', 'PDF of CO₂'],
  ['shareCsv', 'summary.csv', 'text/csv', 'CO₂'],
] as const)('%s', (methodName, fileName, mimeType, expectedContent) => {
  const file = new File(Paths.cache, fileName);

  it('shares the file under fileName with its MIME type', async () => {
    await sharing[methodName](fileName, 'CO₂');

    expect(shareAsync).toHaveBeenLastCalledWith(file.uri, expect.objectContaining({mimeType}));
  });

  it('replaces an earlier export with the same fileName', async () => {
    await sharing[methodName](fileName, 'an earlier export');
    await sharing[methodName](fileName, 'CO₂');

    expect(await file.text()).toBe(expectedContent);
  });
});

it('shares text through the system’s share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({action: 'sharedAction'});

  await sharing.shareText('ABCD2345');

  expect(share).toHaveBeenCalledWith({message: 'ABCD2345'});
});
