import { resolveProjectPath } from '@manita/dev/projectPath.js';
import { defineFlowTests } from './defineFlowTests.js';

const SETTLE_DELAY_MS = 400;

const VARIANTS = [
  { title: 'en-390', language: 'en', viewport: { width: 390, height: 844 } },
  { title: 'es-320', language: 'es', viewport: { width: 320, height: 568 } },
  {
    title: 'es-360-large-text',
    language: 'es',
    viewport: { width: 360, height: 740 },
    hasLargeText: true,
  },
];

/** A browser has no system text size, so this doubles text as a phone would, within AppText's caps. */
function enlargeText() {
  const scalesBySize = { 32: 1.3, 22: 1.5, 18: 1.6 };
  for (const element of document.querySelectorAll('[dir="auto"]:not([data-enlarged])')) {
    if (element.closest('[aria-hidden="true"], [role="img"], a[role="tab"]')) continue;
    const { fontSize, lineHeight } = getComputedStyle(element);
    const scale = scalesBySize[parseFloat(fontSize)] ?? 2;
    element.dataset.enlarged = 'true';
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
  }
}

/** Returns how much of the open sheet, or else of the screen, is scrolled out of view. */
function measureHiddenHeight() {
  const root = document.querySelector('[role="dialog"]') ?? document.body;
  const scrollers = [...root.querySelectorAll('div')].filter(
    (element) => getComputedStyle(element).overflowY === 'auto',
  );
  return Math.max(0, ...scrollers.map((element) => element.scrollHeight - element.clientHeight));
}

for (const { title, language, viewport, hasLargeText } of VARIANTS) {
  async function saveScreenshot(page, fileName) {
    await page.waitForTimeout(SETTLE_DELAY_MS);
    if (hasLargeText) await page.evaluate(enlargeText);
    await page.screenshot({
      path: resolveProjectPath(`output/screenshots/${title}/${fileName}.png`),
    });
  }

  async function inspectScreen(page, screenName) {
    await saveScreenshot(page, screenName);
    const hiddenHeight = await page.evaluate(measureHiddenHeight);
    if (hiddenHeight === 0) return;
    await page.setViewportSize({ ...viewport, height: viewport.height + hiddenHeight });
    await saveScreenshot(page, `${screenName}.full`);
    await page.setViewportSize(viewport);
  }

  defineFlowTests({
    title,
    language,
    contextOptions: { viewport, deviceScaleFactor: 2 },
    inspectScreen,
  });
}
