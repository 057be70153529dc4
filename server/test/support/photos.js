import { createPhotoForm } from '@manita/dev/apiClient.js';
import sharp from 'sharp';

export function createImage({ width = 64, height = 48 } = {}) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

export function sendPhoto(member, bytes) {
  return member.request('post', '/photos', createPhotoForm(bytes));
}

export async function uploadPhoto(member) {
  const reply = await sendPhoto(member, await createImage().jpeg().toBuffer());
  return reply.body.url;
}
