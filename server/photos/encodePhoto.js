import { createFieldError } from '@manita/rules/errors.js';
import { MAX_PHOTO_PIXELS, STORED_PHOTO_SIDE } from '@manita/rules/photos.js';
import sharp from 'sharp';

// An allow-list of decoders, because sharp would also parse SVG, TIFF and more.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'],
});

// Each upload is decoded once, so a cache would only hold memory.
sharp.cache(false);

function rejectAsNotPhoto() {
  throw createFieldError('photo', 'not_a_photo');
}

/** Re-encodes an upload as an upright JPEG. This drops all metadata, including GPS. */
export async function encodePhoto(bytes) {
  if (!bytes?.length) rejectAsNotPhoto();

  // sharp's own pixel limit is off so that the check below can name the cause.
  const image = sharp(bytes, { autoOrient: true, limitInputPixels: false, failOn: 'error' });
  const { width, height } = await image.metadata().catch(rejectAsNotPhoto);
  if (width * height > MAX_PHOTO_PIXELS) {
    throw createFieldError('photo', 'too_many_pixels', { max: MAX_PHOTO_PIXELS / 1_000_000 });
  }

  return image
    .resize(STORED_PHOTO_SIDE, STORED_PHOTO_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 80 })
    .toBuffer()
    .catch(rejectAsNotPhoto);
}
