import { loadSampleData } from '@manita/dev/sampleData/loadSampleData.js';
import { expect } from '@playwright/test';
import { createTranslator } from '../support/createTranslator.js';
import { test } from '../support/fixtures.js';
import { SCREEN_FLOWS } from './screenFlows.js';

const flowTest = test.extend({
  timebanks: [async ({ backend }, use) => use(await loadSampleData(backend)), { scope: 'worker' }],
});

/** Defines a test for each flow, which calls `inspectScreen(page, screenName)` on each screen. */
export function defineFlowTests({ title, language, contextOptions, inspectScreen }) {
  for (const { name, role = 'founder', runFlow } of SCREEN_FLOWS) {
    flowTest(`${title}: ${name}`, async ({ openPhone, timebanks }) => {
      const { content, usersByRole } = timebanks[language];
      const phone = await openPhone(usersByRole[role], { locale: language, ...contextOptions });

      async function captureScreen(screenName, { isLoading = false } = {}) {
        await expect(phone.page.getByRole('heading').first()).toBeVisible();
        await expect(phone.page.getByRole('progressbar')).toHaveCount(isLoading ? 1 : 0);
        await inspectScreen(phone.page, screenName);
      }

      await runFlow({
        phone,
        content,
        language,
        captureScreen,
        t: await createTranslator(language),
      });
    });
  }
}
