import { createMemberFactory } from '@manita/dev/fixtures/memberFactory.js';
import { expect, test as baseTest } from '@playwright/test';
import { createPhone } from './createPhone.js';
import { startWebStack } from './webBuild.js';

// Chromium itself logs each refused request and each connection that a test cuts.
const NETWORK_LOG = /^(Failed to load resource|WebSocket connection to)/;

export const test = baseTest.extend({
  backend: [
    // Playwright reads a fixture's dependencies from this pattern.
    // eslint-disable-next-line no-empty-pattern
    async ({}, use) => {
      const backend = await startWebStack();
      await use({ ...backend, ...createMemberFactory(backend) });
      await backend.stop();
    },
    { scope: 'worker' },
  ],

  /** Opens the app. The test fails if any of its pages logs a warning or an error. */
  async openPhone({ browser, backend }, use) {
    const phones = [];
    const consoleProblems = [];

    await use(async (member, { url = backend.appUrl, ...contextOptions } = {}) => {
      const phone = await createPhone(browser, {
        appUrl: backend.appUrl,
        member,
        ...contextOptions,
      });
      phone.page.on('pageerror', (error) => consoleProblems.push(error.stack));
      phone.page.on('console', (message) => {
        const isProblem = ['warning', 'error'].includes(message.type());
        if (isProblem && !NETWORK_LOG.test(message.text())) consoleProblems.push(message.text());
      });
      phones.push(phone);
      await phone.page.goto(url);
      return phone;
    });

    await Promise.all(phones.map((phone) => phone.page.context().close()));
    expect(consoleProblems).toEqual([]);
  },
});
