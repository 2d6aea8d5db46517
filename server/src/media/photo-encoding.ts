import sharp from 'sharp';

import {ApiError} from '../common/api-error.ts';

const MAX_PIXEL_COUNT = 50_000_000;
const MAX_STORED_EDGE_PIXELS = 4096;

// Uploads reach only these three decoders.
sharp.block({operation: ['VipsForeignLoad']});
sharp.unblock({
  operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'],
});
sharp.cache(false);

function rejectUndecodableFile(): never {
  throw new ApiError('unsupported_media_type', 'file must be a complete JPEG, PNG or WebP image');
}

/** Returns `file` as an upright JPEG without metadata, which can hold a position or a device id. */
export async function encodePhoto(file: Buffer): Promise<Buffer> {
  if (file.length === 0) {
    rejectUndecodableFile();
  }
  const image = sharp(file, {autoOrient: true, failOn: 'error', limitInputPixels: false});
  const {width, height} = await image.metadata().catch(rejectUndecodableFile);
  if (width * height > MAX_PIXEL_COUNT) {
    throw new ApiError(
      'payload_too_large',
      `file must have at most ${MAX_PIXEL_COUNT} pixels, received ${width} × ${height}`,
    );
  }
  return image
    .resize(MAX_STORED_EDGE_PIXELS, MAX_STORED_EDGE_PIXELS, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({background: 'white'})
    .jpeg({quality: 80})
    .toBuffer()
    .catch(rejectUndecodableFile);
}
