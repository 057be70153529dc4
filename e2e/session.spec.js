import { createJobFixture } from '@manita/dev/fixtures/jobFixture.js';
import { expect } from '@playwright/test';
import { test } from './support/fixtures.js';

function readDeviceStorage(phone) {
  return phone.page.evaluate(() => JSON.stringify(localStorage));
}

for (const [locale, buttonName] of [
  ['es-MX', 'Continuar con Google'],
  ['fr-FR', 'Continue with Google'],
]) {
  test(`a device in ${locale} starts with "${buttonName}"`, async ({ openPhone }) => {
    const phone = await openPhone(null, { locale });
    await phone.expectText(buttonName);
  });
}

test('a failed sign-in says so and keeps the language', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.page.route('**/auth/google', (route) => route.abort());
  await phone.tap('Español');
  await phone.signIn('Nadie', 'Continuar con Google');
  await phone.expectText('No se pudo iniciar sesión, inténtalo de nuevo');
});

test('a 401 clears the token and returns to Sign-in, and the same person gets their draft back', async ({
  backend,
  openPhone,
}) => {
  const { admin } = await backend.createTimebank();
  const phone = await openPhone(admin);
  await phone.tap('Ask for help');
  await phone.fill({ Title: 'Unsent title' });
  await backend.db('sessions').where({ userId: admin.id }).delete();
  await phone.page.reload();
  await phone.expectText('Continue with Google');
  expect(await readDeviceStorage(phone)).not.toContain(admin.token);

  await phone.signIn(admin.subject);
  await phone.tap('Ask for help');
  await expect(phone.findField('Title')).toHaveValue('Unsent title');
});

test('starting while the server is unreachable keeps the session and shows the cache', async ({
  backend,
  openPhone,
}) => {
  const { community, other, job } = await createJobFixture(backend);
  const phone = await openPhone(other);
  await phone.waitUntilCached(`/posts?communityId=${community.id}&kind=job`);
  await phone.page.route(`${backend.url}/**`, (route) => route.abort('timedout'));
  await phone.page.reload();
  await phone.tapRow(job.title);
  await phone.expectText('Offline', 'Job', job.title);
});

test('signing out leaves nothing of the account on the device', async ({ backend, openPhone }) => {
  const { secret } = await backend.createTimebank(['Secret'], { name: 'Secret circle' });
  const phone = await openPhone(secret);
  await phone.tap('Ask for help');
  await phone.fill({ Title: 'Secret draft' });
  await phone.waitUntilCached('/home');
  await phone.tap('Back', 'Settings');
  await phone.tapAndConfirm('Sign out');
  await phone.expectText('Continue with Google');
  expect(await readDeviceStorage(phone)).not.toMatch(
    new RegExp(`Secret|${secret.id}|${secret.token}`),
  );
  await expect.poll(async () => (await secret.request('get', '/me')).status).toBe(401);
});

test('a deleted account shows as "Former member" in the other wallet', async ({
  backend,
  openPhone,
}) => {
  const { author, helper } = await createJobFixture(backend, { status: 'completed' });
  const helperPhone = await openPhone(helper);
  await helperPhone.tap('Settings', 'Delete account', 'Delete my account for good');
  await helperPhone.expectText('Continue with Google');

  const authorPhone = await openPhone(author);
  await authorPhone.tap('Wallet');
  await expect(authorPhone.findControl(/Former member/)).toContainText('−2 h');
});
