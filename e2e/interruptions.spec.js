import { createJobFixture } from '@manita/dev/fixtures/jobFixture.js';
import { createCommunity } from '@manita/dev/scenarios.js';
import { expect } from '@playwright/test';
import { test } from './support/fixtures.js';

const DOUBLE_TAP_INTERVAL_MS = 200;

/** Clicks whatever is at the control's position, twice. One page task, so that load cannot stretch it. */
function doubleTap(phone, name) {
  return phone.findControl(name).evaluate(async (element, intervalMs) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    element.click();
    await new Promise((resolve) => setTimeout(resolve, intervalMs));
    document.elementFromPoint(x + width / 2, y + height / 2).click();
  }, DOUBLE_TAP_INTERVAL_MS);
}

test('a double tap on "Confirm hours" does not pay', async ({ backend, openPhone }) => {
  const { author } = await createJobFixture(backend, { status: 'done_pending' });
  const phone = await openPhone(author);
  await phone.tapRow('Confirm 2 h');
  await doubleTap(phone, 'Confirm hours');
  await phone.tap('Close', 'Back');
  expect((await author.get('/wallet')).balance).toBe(0);
});

test('a correction that is edited after a lost reply is applied once', async ({
  backend,
  openPhone,
}) => {
  const { admin, author, job } = await createJobFixture(backend, { status: 'completed', hours: 3 });
  const phone = await openPhone(admin);
  await phone.tapRow('4 members', 'Timebank settings', 'Payments', job.title);
  await phone.tap('Correct this payment');
  await phone.fill({ 'Hours to return': '1', Reason: 'Too lnog' });
  await phone.dropNextReply('**/reverse');
  await phone.tap('Return the hours');
  await phone.expectText("Couldn't save, try again");

  await phone.fill({ Reason: 'Too long' });
  await phone.tap('Return the hours');
  await phone.expectText(/Your earlier attempt was saved/);
  expect((await author.get('/wallet')).balance).toBe(-2);
});

test('going back during a slow save stays on the previous screen', async ({
  backend,
  openPhone,
}) => {
  const phone = await openPhone((await backend.createTimebank()).admin);
  const heldRoute = new Promise((resolve) => phone.page.route('**/posts', resolve));
  await phone.tap('Ask for help', 'Walk my dog', 'Publish', 'Back');
  await (await heldRoute).continue();
  await phone.expectText('Walk my dog', 'Open jobs');
});

test('a refresh that failed is retried', async ({ backend, openPhone }) => {
  const { author, helper, sendAction } = await createJobFixture(backend, {
    status: 'done_pending',
  });
  const phone = await openPhone(helper);
  await phone.waitUntilCached('/wallet/summary');
  await phone.page.route('**/home', (route) => route.abort());
  await Promise.all([phone.page.waitForEvent('requestfailed'), sendAction(author, 'confirm')]);
  await phone.page.unrouteAll();
  await phone.expectText('+2 h');
});

test("editing a community keeps another admin's change to a different field", async ({
  backend,
  openPhone,
}) => {
  const { community, admin } = await backend.createTimebank();
  const phone = await openPhone(admin);
  await phone.tapRow('1 member', 'Timebank settings', 'Edit details');
  await phone.fill({ Name: 'Renamed' });
  await admin.patch(`/communities/${community.id}`, { joinMode: 'approval' });
  await phone.tap('Save');
  await phone.expectText('Timebank settings');
  expect(await admin.get(`/communities/${community.id}`)).toMatchObject({
    name: 'Renamed',
    joinMode: 'approval',
  });
});

test('a draft keeps its community and its text across kinds', async ({ backend, openPhone }) => {
  const { admin } = await backend.createTimebank();
  await createCommunity(admin, { name: 'Hillside' });
  const phone = await openPhone(admin);
  await phone.tap('Ask for help');
  await phone.fill({ Title: 'Step ladder' });
  await phone.tap('Item', 'Back', 'Hillside', 'Ask for help');
  await phone.expectText('Posting in Riverside Helpers', "What's the item?");
  await expect(phone.findField('Title')).toHaveValue('Step ladder');
});

test('a job under "Needs you" opens offline without having been opened', async ({
  backend,
  openPhone,
}) => {
  const { helper, job } = await createJobFixture(backend, {
    status: 'assigned',
    placeText: '12 Mill Lane',
  });
  const phone = await openPhone(helper);
  await phone.waitUntilCached(`/posts/${job.id}`);
  await phone.setOffline(true);
  await phone.tapRow('Finish the job');
  await phone.expectText('Offline', '12 Mill Lane');
});
