import { createJobFixture } from '@manita/dev/fixtures/jobFixture.js';
import { createCommunity, createJob } from '@manita/dev/scenarios.js';
import { expect } from '@playwright/test';
import jsQR from 'jsqr';
import sharp from 'sharp';
import { test } from './support/fixtures.js';

async function scanInvitationCode(phone) {
  const screenshot = await phone.page.getByRole('img', { name: 'QR code' }).screenshot();
  const { data, info } = await sharp(screenshot)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return jsQR(data, info.width, info.height).data;
}

async function requestToJoinByLink(openPhone, { link, name }) {
  const phone = await openPhone(null, { url: link });
  await phone.tap('Open in Manita');
  await phone.signUp(name);
  await phone.tap('Request to join');
  await phone.fill({ 'Introduce yourself (optional)': `I am ${name}` });
  await phone.tap('Send request');
  await phone.expectText('Withdraw request');
  return phone;
}

test("the founder's story, from an empty map to handing over and leaving", async ({
  openPhone,
}) => {
  const founder = await openPhone(null, { deviceScaleFactor: 2 });
  await founder.signUp('Fina');
  await founder.tap('Discover');
  await founder.fill({ 'Search for a town': 'Zahara de la Sierra' });
  await founder.tapRow('Zahara Andalusia');
  await founder.tap('Be the first – start a timebank');
  await founder.fill({ Name: 'Horas de Zahara' });
  await founder.tap(/^By approval/, 'Start timebank');
  await founder.expectText('Getting started: 0 of 5');

  await founder.tapRow('Invite neighbours');
  const link = await scanInvitationCode(founder);
  await founder.tap('Back', 'Back', 'Home');
  const gil = await requestToJoinByLink(openPhone, { link, name: 'Gil' });
  const hana = await requestToJoinByLink(openPhone, { link, name: 'Hana' });

  await founder.tapRow('2 people want to join');
  await founder.tap('Approve');
  await founder.expectNoText('I am Gil');
  await founder.tap('Approve');
  await hana.expectText('3 members');

  await founder.tap('Back');
  await founder.tapRow('3 members');
  await founder.tap('Leave', 'Choose another admin', 'Manage Gil');
  await founder.tapAndConfirm('Make admin');
  await gil.expectText('Getting started: 3 of 5');

  await founder.tap('Back');
  await expect(founder.findControl('Gil Admin')).toBeVisible();
  await founder.tapAndConfirm('Leave');
  await founder.expectText('Request to join', 'Only members can see the board');
  await gil.expectText('2 members');
});

test('a cluster zooms in, and a pin previews its community as plain text', async ({
  backend,
  openPhone,
}) => {
  const founder = await backend.createMember('Fay', { homeLat: 57.15, homeLng: -2.1 });
  const htmlName = '<img src=x onerror=alert(1)>';
  await createCommunity(founder, { name: htmlName, centerLat: 57.15, centerLng: -2.1 });
  await createCommunity(founder, { name: 'Torry Hours', centerLat: 57.14, centerLng: -2.09 });
  const phone = await openPhone(founder);
  await phone.tap('Discover', '2 timebanks', htmlName);
  await expect(phone.page.getByRole('dialog')).toContainText(htmlName);
});

test('Discover explains why before it asks for location', async ({ backend, openPhone }) => {
  const phone = await openPhone(await backend.createMember('Fay', { homeLat: 10, homeLng: 10 }));
  await phone.tap('Discover');
  await phone.expectText('Be the first – start a timebank');
  await phone.tap('Use my location');
  await expect(phone.page.getByRole('dialog')).toContainText('only used to find timebanks');
});

test('"Search this area" searches where the map was dragged', async ({ backend, openPhone }) => {
  await backend.createTimebank([], {
    name: 'Eastern Hours',
    centerLat: 40,
    centerLng: -2.5,
    radiusKm: 1,
  });
  const phone = await openPhone(await backend.createMember('Fay', { homeLat: 40, homeLng: -3 }));
  await phone.tap('Discover');
  await phone.expectText('Be the first – start a timebank');

  const map = phone.page.getByRole('group', { name: 'Map' });
  await map.dragTo(map, { sourcePosition: { x: 330, y: 130 }, targetPosition: { x: 130, y: 130 } });
  await phone.tap('Search this area');
  await phone.expectText('Eastern Hours');
});

test("a community's centre is never the founder's exact position", async ({
  backend,
  openPhone,
}) => {
  const founder = await backend.createMember('Fay', { homeLat: 50.7184, homeLng: -3.5339 });
  const phone = await openPhone(founder);
  await phone.tap('Discover', 'Be the first – start a timebank');
  await phone.fill({ Name: 'Exe Hours' });
  await phone.tap('Start timebank');
  await phone.expectText('Board');
  expect((await founder.get('/home')).communities).toMatchObject([
    { centerLat: 50.72, centerLng: -3.53 },
  ]);
});

test('a draft survives a lost reply and a restart, and makes one community', async ({
  backend,
  openPhone,
}) => {
  const founder = await backend.createMember('Fay', { homeLat: 54.6, homeLng: -3.13 });
  const phone = await openPhone(founder);
  await phone.tap('Start a timebank');
  await phone.fill({ Name: 'Keswick Hours' });
  await phone.dropNextReply('**/communities');
  await phone.tap('Start timebank');
  await phone.expectText("Couldn't save, try again");

  await phone.page.reload();
  await phone.tap('Discover', 'Start a timebank');
  await expect(phone.findField('Name')).toHaveValue('Keswick Hours');
  await phone.tap('Start timebank');
  await phone.expectText('Board');
  expect((await founder.get('/home')).communities).toHaveLength(1);
});

test('a timebank that already covers the spot can be joined from the form', async ({
  backend,
  openPhone,
}) => {
  await backend.createTimebank([], { name: 'Oban Hours', centerLat: 56.41, centerLng: -5.47 });
  const phone = await openPhone(
    await backend.createMember('Fay', { homeLat: 56.42, homeLng: -5.47 }),
  );
  await phone.tap('Start a timebank', 'Join');
  await phone.expectText('Oban Hours', '2 members', 'Board');
});

test('after a restart, Home names a pending request and lets it be withdrawn', async ({
  backend,
  openPhone,
}) => {
  const { community } = await backend.createTimebank([], { joinMode: 'approval' });
  const newcomer = await backend.createMember();
  await newcomer.post(`/communities/${community.id}/join`);
  const phone = await openPhone(newcomer);
  await phone.tapRow(`${community.name} Your request is waiting`);
  await phone.tap('Withdraw request');
  await phone.expectText('Request to join');
});

test("Home switches between communities' open jobs", async ({ backend, openPhone }) => {
  const { admin, other, job } = await createJobFixture(backend);
  const secondCommunity = await createCommunity(admin, { name: 'Hillside', members: [other] });
  await createJob(secondCommunity, { author: admin, title: 'Mend a fence' });
  const phone = await openPhone(other);
  await phone.expectText(job.title);
  await phone.tap('Hillside');
  await phone.expectText('Mend a fence');
  await phone.expectNoText(job.title);
});

test('an admin removes a post from the board', async ({ backend, openPhone }) => {
  const { admin, job } = await createJobFixture(backend);
  const phone = await openPhone(admin);
  await phone.tapRow('4 members');
  await phone.tapAndConfirm('Remove post');
  await phone.expectNoText(job.title);
});

test('an admin removes and readmits a member', async ({ backend, openPhone }) => {
  const { admin } = await backend.createTimebank(['Ben']);
  const phone = await openPhone(admin);
  await phone.tapRow('2 members', '2 members');
  await phone.tap('Manage Ben');
  await phone.tapAndConfirm('Remove');
  await phone.tap('Removed');
  await phone.tapAndConfirm('Readmit');
  await phone.expectText('Nobody has been removed');
});

test('the only member renames a timebank and then closes it', async ({ backend, openPhone }) => {
  const { admin } = await backend.createTimebank();
  const phone = await openPhone(admin);
  await phone.tapRow('1 member', 'Timebank settings', 'Edit details');
  await phone.fill({ Name: 'Short-lived' });
  await phone.tap('Save');
  await phone.expectText('Short-lived');
  await phone.tapAndConfirm('Close timebank');
  await phone.expectText('Find or start a timebank');
});
