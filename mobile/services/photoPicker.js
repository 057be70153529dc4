import { STORED_PHOTO_SIDE } from '@manita/rules/photos.js';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { uploadPhoto } from '../api/photoApi.js';

const JPEG_QUALITY = 0.85;

function rejectAsNotPhoto() {
  throw Object.assign(new Error('The file cannot be decoded as an image'), {
    fields: { photo: { code: 'not_a_photo' } },
  });
}

async function resizePhoto({ uri, width, height }) {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > STORED_PHOTO_SIDE) {
    context.resize(width > height ? { width: STORED_PHOTO_SIDE } : { height: STORED_PHOTO_SIDE });
  }
  const image = await context.renderAsync();
  const file = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  context.release();
  image.release();
  return file.uri;
}

/** Lets the person pick up to `maxCount` photos, and calls `onUploaded` with the URL of each. */
export async function pickAndUploadPhotos({ maxCount, onUploaded }) {
  // The system picker needs no permission.
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
  }).catch(rejectAsNotPhoto);

  // Some Android pickers ignore `selectionLimit`.
  for (const asset of (assets ?? []).slice(0, maxCount)) {
    onUploaded(await uploadPhoto(await resizePhoto(asset).catch(rejectAsNotPhoto)));
  }
}
