import {File, Paths} from 'expo-file-system';

import {resizePhoto} from './photoResizing';

const mockContext = {resize: jest.fn(), renderAsync: jest.fn(), release: jest.fn()};

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: {manipulate: () => mockContext},
  SaveFormat: {JPEG: 'jpeg'},
}));

/** The size of each saved file is `maxByteCount` times its JPEG quality. */
function resizeImage(width: number, height: number, maxByteCount = 100) {
  mockContext.resize.mockClear();
  mockContext.renderAsync.mockResolvedValue({
    width,
    height,
    release: jest.fn(),
    saveAsync: async ({compress}: {compress: number}) => {
      const file = new File(Paths.cache, `${compress}.jpg`);
      file.write(new Uint8Array(Math.round(maxByteCount * compress)));
      return {uri: file.uri};
    },
  });
  return resizePhoto('file:///picked.heic');
}

it.each([
  [4032, 3024, {width: 1760}],
  [3024, 4032, {height: 1760}],
])('limits the longer edge of a %i × %i image', async (width, height, expectedSize) => {
  await resizeImage(width, height);

  expect(mockContext.resize).toHaveBeenCalledWith(expectedSize);
});

it('does not enlarge a small image', async () => {
  await resizeImage(800, 600);

  expect(mockContext.resize).not.toHaveBeenCalled();
});

it.each([
  [400_000, 280_000],
  [600_000, 300_000],
  [2_000_000, 700_000],
])('compresses an image of %i bytes to %i bytes', async (maxByteCount, expectedByteCount) => {
  expect((await resizeImage(4032, 3024, maxByteCount)).size).toBe(expectedByteCount);
});
