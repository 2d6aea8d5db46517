import {File} from 'expo-file-system';
import {ImageManipulator, SaveFormat} from 'expo-image-manipulator';

/** About 150 dpi on an A4 delivery note, which keeps small print legible. */
const MAX_EDGE_PIXELS = 1760;
const TARGET_BYTES = 330_000;
const INITIAL_JPEG_QUALITY = 0.7;
const LOWER_JPEG_QUALITIES = [0.5, 0.35];

/** Returns a JPEG of about 300 kB in the cache directory. */
export async function resizePhoto(uri: string): Promise<File> {
  const context = ImageManipulator.manipulate(uri);
  // The picker's own width and height can be 0, so they are read from the decoded image.
  const originalImage = await context.renderAsync();
  const {width, height} = originalImage;
  originalImage.release();
  if (Math.max(width, height) > MAX_EDGE_PIXELS) {
    context.resize(width >= height ? {width: MAX_EDGE_PIXELS} : {height: MAX_EDGE_PIXELS});
  }
  const image = await context.renderAsync();
  const saveJpeg = async (compress: number): Promise<File> =>
    new File((await image.saveAsync({format: SaveFormat.JPEG, compress})).uri);

  let file = await saveJpeg(INITIAL_JPEG_QUALITY);
  for (const quality of LOWER_JPEG_QUALITIES) {
    if (file.size > TARGET_BYTES) {
      file.delete();
      file = await saveJpeg(quality);
    }
  }
  image.release();
  context.release();
  return file;
}
