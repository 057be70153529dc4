import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createItem } from '@manita/dev/scenarios.js';
import { MAX_PHOTO_BYTES } from '@manita/rules/photos.js';
import { DAY_MS } from '@manita/rules/time.js';
import sharp from 'sharp';
import { assertError, assertFieldError, assertProperties } from './support/assertions.js';
import { createImage, sendPhoto, uploadPhoto } from './support/photos.js';
import { sendConcurrently } from './support/requests.js';
import { startTestBackend } from './support/testBackend.js';

const backend = await startTestBackend();
const { community, admin, member } = await backend.createTimebank(['member']);

async function getStoredMetadata(image) {
  const { body } = await sendPhoto(member, await image.toBuffer());
  return sharp(await member.get(body.url)).metadata();
}

test('a photo is stored as a JPEG of at most 1280 pixels', async () => {
  const metadata = await getStoredMetadata(createImage({ width: 2560, height: 1280 }).png());
  assertProperties(metadata, { format: 'jpeg', width: 1280, height: 640 });
});

test('location data is stripped', async () => {
  const image = createImage()
    .jpeg()
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } });
  assert.ok((await sharp(await image.toBuffer()).metadata()).exif);
  assert.equal((await getStoredMetadata(image)).exif, undefined);
});

test('EXIF orientation is applied', async () => {
  const metadata = await getStoredMetadata(createImage().jpeg().withMetadata({ orientation: 6 }));
  assertProperties(metadata, { width: 48, height: 64 });
});

const NON_PHOTOS = {
  text: 'hello',
  'an empty file': '',
  SVG: '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
};
for (const [description, bytes] of Object.entries(NON_PHOTOS)) {
  test(`${description} is refused as not a photo`, async () => {
    assert.deepEqual((await sendPhoto(member, bytes)).body.fields, {
      photo: { code: 'not_a_photo' },
    });
  });
}

test('a file over the size limit is refused', async () => {
  assertError(await sendPhoto(member, Buffer.alloc(MAX_PHOTO_BYTES + 1)), 'too_large');
});

test('a photo over the pixel limit is refused', async () => {
  const bytes = await createImage({ width: 10_000, height: 5001 }).jpeg().toBuffer();
  assert.equal((await sendPhoto(member, bytes)).body.fields.photo.code, 'too_many_pixels');
});

test('an item takes four photos but not five', async () => {
  const photos = await sendConcurrently(5, () => uploadPhoto(member));
  await assert.rejects(createItem(community, { author: member, photos }), /too_many/);
  assert.equal(
    (await createItem(community, { author: member, photos: photos.slice(1) })).photos.length,
    4,
  );
});

test("another member's upload cannot be attached", async () => {
  assertFieldError(
    await admin.request('patch', '/me', { photoUrl: await uploadPhoto(member) }),
    'photoUrl',
  );
});

test('a replaced profile photo is deleted', async () => {
  const { photoUrl } = await member.patch('/me', { photoUrl: await uploadPhoto(member) });
  await member.patch('/me', { photoUrl: await uploadPhoto(member) });
  assertError(await member.request('get', photoUrl), 'not_found');
});

test('only unattached uploads are deleted after 30 days', async () => {
  const unattachedUrl = await uploadPhoto(member);
  const { photoUrl } = await member.patch('/me', { photoUrl: await uploadPhoto(member) });
  await backend.advanceClock(31 * DAY_MS);
  assertError(await member.request('get', unattachedUrl), 'not_found');
  assert.equal((await member.request('get', photoUrl)).status, 200);
});
