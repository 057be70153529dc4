import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);

/** Text that the server renders itself: the invitation page, CSV files and region names. */
export const TRANSLATIONS = { en: require('./en.json'), es: require('./es.json') };
