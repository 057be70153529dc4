import { createJobFixture } from '@manita/dev/fixtures/jobFixture.js';
import { SAMPLE_PHOTO_PATH } from '@manita/dev/sampleData/currentActivity.js';
import { DAY_MS } from '@manita/rules/time.js';
import { expect } from '@playwright/test';
import { test } from './support/fixtures.js';

async function choosePhotos(phone, buttonName, files) {
  const chooserPromise = phone.page.waitForEvent('filechooser');
  await phone.tap(buttonName);
  await (await chooserPromise).setFiles(files);
}

test('an item is sold with photos', async ({ backend, openPhone }) => {
  const { community, ana, ben } = await backend.createTimebank(['Ana', 'Ben']);
  const seller = await openPhone(ana);
  await seller.tap('Ask for help', 'Item');
  await seller.fill({ Title: 'Geraniums', 'Price in hours (optional)': '0,5' });
  await choosePhotos(seller, 'Add photos', [SAMPLE_PHOTO_PATH, SAMPLE_PHOTO_PATH]);
  await seller.tap('Publish');

  const buyer = await openPhone(ben);
  await buyer.tapRow(community.name);
  await buyer.openTab('Items');
  await buyer.tapRow('Geraniums');
  await buyer.tap('Photo 2 of 2', 'Close', 'Message owner');
  await buyer.expectText('Say hello');
  await buyer.tap('Back');
  await seller.tap('Reserve with a member', 'Reserve with Ben');
  await buyer.tapAndConfirm('Received');

  await seller.tap('View receipt');
  expect((await ana.get('/wallet')).balance).toBe(0.5);
});

test('a file that is not a photo is refused, and the form is kept', async ({
  backend,
  openPhone,
}) => {
  const phone = await openPhone((await backend.createTimebank()).admin);
  await phone.tap('Ask for help', 'Item');
  await phone.fill({ Title: 'Step ladder' });
  await choosePhotos(phone, 'Add photos', {
    name: 'notes.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('text'),
  });
  await phone.expectText(/That file isn't a photo/);
  await expect(phone.findField('Title')).toHaveValue('Step ladder');
});

test('a profile is saved with a photo, a home and a skill that was only typed', async ({
  backend,
  openPhone,
}) => {
  const member = await backend.createMember();
  const phone = await openPhone(member);
  await phone.tap('Settings');
  await phone.tapRow('Edit profile');
  await choosePhotos(phone, 'Add a photo', SAMPLE_PHOTO_PATH);
  await phone.tap('Add Gardening');
  await phone.findField('Skills').pressSequentially('chess, sign language');
  await phone.fill({ 'Search for a town': 'malaga' });
  await phone.tapRow('Málaga Andalusia');
  await phone.tap('Save');
  await phone.expectText('Settings');
  expect(await member.get('/me')).toMatchObject({
    photoUrl: expect.stringMatching(/^\/photos\//),
    skills: ['Gardening', 'chess', 'sign language'],
    homeLat: 36.72,
  });
});

test('an experience is published, booked, unbooked, rebooked and cancelled', async ({
  backend,
  openPhone,
}) => {
  const { community, ana, ben } = await backend.createTimebank(['Ana', 'Ben']);
  const startsAt = new Date(backend.clock.now().getTime() + 3 * DAY_MS);
  const host = await openPhone(ana);
  await host.tap('Ask for help', 'Experience');
  await host.fill({ Title: 'River walk', 'Hours per person': '1' });
  await host.tap(/^Starts:/);
  await host.fill({ Starts: startsAt.toISOString().slice(0, 16) });
  await host.tap('Done', /^Ends:/, 'Done', 'Publish', 'Guest list');

  const guest = await openPhone(ben);
  await guest.tapRow(community.name);
  await guest.openTab('Experiences');
  await guest.tapRow('River walk');
  for (const buttonName of ['Book', 'Cancel booking', 'Book']) {
    await guest.tapAndConfirm(buttonName);
  }
  await host.expectText('Ben');
  await host.tap('Back');
  await host.tapAndConfirm('Cancel experience');

  await guest.expectText('Cancelled');
  expect((await ben.get('/wallet')).items.map(({ hours }) => hours)).toEqual([1, -1, 1, -1]);
});

test('hours that are not a quarter are refused with the nearest steps', async ({
  backend,
  openPhone,
}) => {
  const phone = await openPhone((await backend.createTimebank()).admin);
  await phone.tap('Ask for help', 'Walk my dog');
  await phone.fill({ 'Estimated hours': '2,30' });
  await phone.tap('Publish');
  await phone.expectText('Use quarter-hours: 2.25 or 2.5', 'Check the marked fields');
});

test('an author edits an open job and then cancels it', async ({ backend, openPhone }) => {
  const { author } = await createJobFixture(backend);
  const phone = await openPhone(author);
  await phone.tapRow('Choose a helper');
  await phone.tap('Edit');
  await phone.fill({ Title: 'Prune two trees' });
  await phone.tap('Save');
  await phone.expectText('Prune two trees');
  await phone.tapAndConfirm('Cancel job');
  await phone.expectText('Cancelled');
});

test('a report is a support ticket that points at the post', async ({ backend, openPhone }) => {
  const { other, job } = await createJobFixture(backend);
  const phone = await openPhone(other);
  await phone.tapRow(job.title);
  await phone.tap('Report');
  await phone.fill({ Message: 'This asks for money' });
  await phone.tap('Send');
  await phone.expectText('Support');
  expect((await other.get('/support')).items).toMatchObject([{ reportedPostId: job.id }]);
});
