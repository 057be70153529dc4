import sharp from 'sharp';

export function createImage({ width = 64, height = 48 } = {}) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

export function sendPhoto(member, bytes) {
  const form = new FormData();
  form.append('photo', new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
  return member.request('post', '/photos', form);
}

export async function uploadPhoto(member) {
  const reply = await sendPhoto(member, await createImage().jpeg().toBuffer());
  return reply.body.url;
}
