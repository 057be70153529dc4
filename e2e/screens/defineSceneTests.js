import { readFile } from 'node:fs/promises';
import { resolveProjectPath } from '@manita/dev/projectPath.js';
import { loadSampleData } from '@manita/dev/sampleData/loadSampleData.js';
import { expect } from '@playwright/test';
import { createInstance } from 'i18next';
import { test } from '../support/fixtures.js';
import { SCENES } from './scenes.js';

async function createTranslator(language) {
  const translation = JSON.parse(
    await readFile(resolveProjectPath(`mobile/locales/${language}.json`)),
  );
  return createInstance().init({ lng: language, resources: { [language]: { translation } } });
}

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
