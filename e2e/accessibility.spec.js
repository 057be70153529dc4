import { AxeBuilder } from '@axe-core/playwright';
import { MIN_TOUCH_SIZE } from '@manita/mobile/styles/theme.js';
import { expect } from '@playwright/test';
import { defineFlowTests } from './screens/defineFlowTests.js';

function listSmallTargets(elements, minSize) {
  return elements
    .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
    .map((element) => element.ariaLabel ?? element.textContent);
}

async function inspectScreen(page, screenName) {
  await page.waitForFunction(() => document.getAnimations().length === 0);
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
  expect.soft(seriousViolations, screenName).toEqual([]);

  const targets = page
    .locator('[role="button"], [role="tab"], [role="radio"]')
    .filter({ visible: true });
  expect.soft(await targets.evaluateAll(listSmallTargets, MIN_TOUCH_SIZE), screenName).toEqual([]);
}

defineFlowTests({
  title: 'axe finds nothing serious and targets are 44 points',
  language: 'es',
  contextOptions: { viewport: { width: 320, height: 568 } },
  inspectScreen,
});
