import { loadSampleData } from '@manita/dev/sampleData/loadSampleData.js';
import { expect } from '@playwright/test';
import { createTranslator } from '../support/createTranslator.js';
import { test } from '../support/fixtures.js';
import { SCENES } from './scenes.js';

const sceneTest = test.extend({
  timebanks: [async ({ backend }, use) => use(await loadSampleData(backend)), { scope: 'worker' }],
});

/** Defines a test for each scene, which calls `inspectScreen(page, screenName)` on each screen. */
export function defineSceneTests({ title, language, contextOptions, inspectScreen }) {
  for (const { name, role = 'founder', play } of SCENES) {
    sceneTest(`${title}: ${name}`, async ({ openPhone, timebanks }) => {
      const { story, cast } = timebanks[language];
      const phone = await openPhone(cast[role], { locale: language, ...contextOptions });

      async function capture(screenName, { isLoading = false } = {}) {
        await expect(phone.page.getByRole('heading').first()).toBeVisible();
        await expect(phone.page.getByRole('progressbar')).toHaveCount(isLoading ? 1 : 0);
        await inspectScreen(phone.page, screenName);
      }

      await play({ phone, story, language, capture, t: await createTranslator(language) });
    });
  }
}
