import { platform } from '../services/platform.js';
import { apiClient } from './apiClient.js';

const UPLOAD_TIMEOUT_MS = 60_000;

export const toPhotoSource = (photoUrl) => ({ uri: platform.apiUrl + photoUrl });

export async function uploadPhoto(uri) {
  const form = new FormData();
  form.append('photo', await platform.readUploadFile(uri));

  const { url } = await apiClient.postForm('/photos', form, { timeout: UPLOAD_TIMEOUT_MS });
  return url;
}
