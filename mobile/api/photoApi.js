import { platform } from '../services/platform.js';
import { apiClient } from './apiClient.js';

const UPLOAD_TIMEOUT_MS = 60_000;

export const toPhotoSource = (photoUrl) => ({ uri: platform.apiUrl + photoUrl });

export async function uploadPhoto(uri) {
  const form = new FormData();
  form.append('photo', await platform.readUploadFile(uri));
  // postForm sets the multipart content type, without which Android rejects the request.
  const { url } = await apiClient.postForm('/photos', form, { timeout: UPLOAD_TIMEOUT_MS });
  return url;
}
