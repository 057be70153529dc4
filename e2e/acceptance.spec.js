import { createJobFixture } from '@manita/dev/fixtures/jobFixture.js';
import { createExperience, makeFriends } from '@manita/dev/scenarios.js';
import { DAY_MS } from '@manita/rules/time.js';
import { expect } from '@playwright/test';
import { test } from './support/fixtures.js';

test('check 1: the first sign-in leads to Profile Setup, then to Home', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.signIn('Nora Newcomer');
  await phone.expectText('Set up your profile');
  await phone.tap('Save');
  await phone.expectText('Find or start a timebank');
});

test('check 2: with location denied, Discover offers place search', async ({
  backend,
  openPhone,
}) => {
  const phone = await openPhone(await backend.createMember(), { permissions: [] });
  await phone.tap('Discover', 'Use my location');
  await phone.expectText(/isn't allowed to use your location/);
  await phone.fill({ 'Search for a town': 'potes' });
  await phone.tapRow('Cantabria, Spain');
  await phone.expectText('Near Potes', 'Be the first – start a timebank');
});

test('check 3: a new community is on the map, with its founder as admin', async ({
  backend,
  openPhone,
}) => {
  const geolocation = { latitude: 52.2053, longitude: 0.1218 };
  const phone = await openPhone(await backend.createMember('Fay'), {
    geolocation,
    permissions: ['geolocation'],
  });
  await phone.tap('Start a timebank');
  await phone.fill({ Name: 'Riverside Helpers' });
  await phone.tap('Use my location', '10 km');
  await phone.expectText(/Centred near Cambridge/);
  await phone.tap('Start timebank');
  await expect(phone.findControl('Fay Admin')).toBeVisible();
  expect(phone.tapCount).toBeLessThanOrEqual(5);

  await phone.tap('Back', 'Discover');
  await expect(
    phone.findControl('Riverside Helpers', phone.page.getByRole('group', { name: 'Map' })),
  ).toBeVisible();
});

test('check 4: joining an open community raises its member count', async ({
  backend,
  openPhone,
}) => {
  await backend.createTimebank([], { name: 'York Hours', centerLat: 53.96, centerLng: -1.08 });
  const phone = await openPhone(
    await backend.createMember('Ben', { homeLat: 53.96, homeLng: -1.08 }),
  );
  await phone.tap('Discover');
  await phone.tapRow('1 member');
  await phone.tap('Join');
  await phone.expectText('2 members', 'Leave', 'New post');
});

test('check 5: a job goes from posted to paid in 14 taps, and shows in both wallets', async ({
  backend,
  openPhone,
}) => {
  const timebank = await backend.createTimebank(['Ana', 'Ben']);
  const ana = await openPhone(timebank.ana);
  const ben = await openPhone(timebank.ben);

  await ana.tap('Ask for help');
  await ana.fill({ Title: 'Paint the gate' });
  await ana.tap('2 h', 'Publish');
  await ben.tapRow('Paint the gate');
  await ben.tap('Accept');
  await ana.tap('Choose Ben');
  await ben.tap('View progress', 'Mark as done');
  await ben.fill({ 'Hours worked': '2,5' });
  await ben.expectText(/^2 h 30 min/);
  await ben.tap('Send hours');
  await ana.tap('Confirm hours', 'Pay 2.5 h');
  await ana.expectText('Receipt');
  expect(ana.tapCount + ben.tapCount).toBeLessThanOrEqual(14);

  for (const [phone, amount] of [
    [ana, '−2.5'],
    [ben, '+2.5'],
  ]) {
    await phone.tap('Back', 'Back', 'Wallet');
    await expect(phone.page.getByRole('heading', { name: amount })).toBeVisible();
    await expect(phone.findControl(/Paint the gate/)).toContainText(amount);
  }
});

test('check 6: a payment past −5 is refused, and the job stays done_pending', async ({
  backend,
  openPhone,
}) => {
  const { author, job } = await createJobFixture(backend, {
    status: 'done_pending',
    authorDebt: 4,
  });
  const phone = await openPhone(author);
  await phone.tapRow('Confirm 2 h');
  await phone.tap('Confirm hours', 'Pay 2 h');
  await phone.expectText('Not enough credits');
  expect((await author.get(`/posts/${job.id}`)).status).toBe('done_pending');
});

test('check 7: a claim of more than twice the estimate is refused', async ({
  backend,
  openPhone,
}) => {
  const { helper } = await createJobFixture(backend, { status: 'assigned', hours: 1 });
  const phone = await openPhone(helper);
  await phone.tapRow('Finish the job');
  await phone.tap('Mark as done');
  await phone.fill({ 'Hours worked': '3' });
  await phone.tap('Send hours');
  await phone.expectText('The limit is 2 h, twice the estimate');
});

test('check 8: booking a full experience shows "Full" and charges nothing', async ({
  backend,
  openPhone,
}) => {
  const { community, admin, ana, ben, cleo } = await backend.createTimebank(['Ana', 'Ben', 'Cleo']);
  const startsAt = new Date(backend.clock.now().getTime() + 2 * DAY_MS);
  const experience = await createExperience(community, { host: admin, startsAt, capacity: 2 });
  for (const guest of [ana, ben]) await guest.post(`/posts/${experience.id}/book`);

  const phone = await openPhone(cleo);
  await phone.tapRow(community.name);
  await phone.openTab('Experiences');
  await phone.tapRow(experience.title);
  await phone.tap('Book');
  await expect(phone.page.getByRole('alert')).toContainText('Full');
  expect((await cleo.get('/wallet')).items).toEqual([]);
});

test("check 9: a friend's message appears live, with an unread badge of 1", async ({
  backend,
  openPhone,
}) => {
  const members = [await backend.createMember('Ana'), await backend.createMember('Ben')];
  await makeFriends(...members);
  const ana = await openPhone(members[0]);
  const ben = await openPhone(members[1]);
  await ben.tap('Chats');
  await ben.expectText('No chats yet');

  await ana.tap('Chats', 'Friends', 'Message');
  await ana.fill({ 'Write a message': 'Hi' });
  await ana.tap('Send');
  // The 2-second limit is measured by the socket benchmark.
  await expect(ben.findControl(/^Ana Hi .* 1$/)).toBeVisible();
  await expect(ben.findControl('Chats (1)')).toBeVisible();
});

test('check 10: offline, the Wallet shows the cached ledger and Publish is disabled', async ({
  backend,
  openPhone,
}) => {
  const { author, job } = await createJobFixture(backend, { status: 'completed' });
  const phone = await openPhone(author);
  await phone.waitUntilCached('/wallet?direction=all');
  await phone.waitUntilCached('/wallet/summary');
  await phone.setOffline(true);

  await phone.tap('Wallet');
  await phone.expectText('Offline', job.title);
  await phone.tap('Home', 'Ask for help');
  await expect(phone.findControl('Publish')).toBeDisabled();
});

test('check 11: choosing Spanish translates the tabs and buttons', async ({
  backend,
  openPhone,
}) => {
  const phone = await openPhone(await backend.createMember());
  await phone.tap('Settings', 'Español');
  await phone.expectText('Cerrar sesión');
  await phone.tap('Atrás');
  await phone.expectText('Inicio', 'Explorar', 'Cartera', 'Mensajes', 'Crear un banco de tiempo');
});

test('check 12: a support ticket appears as open', async ({ backend, openPhone }) => {
  const phone = await openPhone(await backend.createMember());
  await phone.tap('Settings', 'Support', 'Write to support');
  await phone.fill({ Subject: 'A question', Message: 'How do I start?' });
  await phone.tap('Send');
  await phone.expectText('Support', 'A question', 'Open');
});
