import { Phone } from './Phone.js';

/** The device state of someone who signed in earlier, with a session from the real sign-in route. */
async function buildSignedInState(appUrl, member) {
  const session = { state: { user: await member.get('/me'), userId: member.id }, version: 1 };
  const entries = {
    'manita.sessionToken': member.token,
    'manita.session': JSON.stringify(session),
  };
  const localStorage = Object.entries(entries).map(([name, value]) => ({ name, value }));
  return { cookies: [], origins: [{ origin: new URL(appUrl).origin, localStorage }] };
}

/** Creates a phone-sized browser context, signed in as `member` if one is given. */
export async function createPhone(browser, { appUrl, member, ...contextOptions }) {
  const context = await browser.newContext({
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'UTC',
    storageState: member ? await buildSignedInState(appUrl, member) : undefined,
    ...contextOptions,
  });
  return new Phone(await context.newPage());
}
