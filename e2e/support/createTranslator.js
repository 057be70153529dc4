import { readFile } from 'node:fs/promises';
import { resolveProjectPath } from '@manita/dev/projectPath.js';
import { createInstance } from 'i18next';

export async function createTranslator(language) {
  const translation = JSON.parse(
    await readFile(resolveProjectPath(`mobile/locales/${language}.json`)),
  );
  return createInstance().init({ lng: language, resources: { [language]: { translation } } });
}
