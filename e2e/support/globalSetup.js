import { createTemplateDatabase } from '@manita/dev/temporaryDatabase.js';
import { buildWebApp } from './webBuild.js';

/** Playwright calls the returned function after the last test. */
export default async function setUpTests() {
  await buildWebApp();
  return createTemplateDatabase();
}
