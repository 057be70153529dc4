import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ERROR_STATUSES } from '@manita/rules/errors.js';
import { flattenObject } from 'es-toolkit';
import en from '../locales/en.json';
import es from '../locales/es.json';
import { setLanguage } from '../services/i18n.js';
import { formatSignedHours } from '../utils/format.js';

const [english, spanish] = [en, es].map((translations) => flattenObject(translations));

/** Returns every first group of `pattern` in the product source of the named workspaces. */
function findInSource(workspaceNames, pattern) {
  return workspaceNames.flatMap((name) =>
    readdirSync(join('..', name), { recursive: true })
      .filter((path) => path.endsWith('.js') && !/^(test|dist|node_modules)\b/.test(path))
      .flatMap((path) =>
        Array.from(
          readFileSync(join('..', name, path), 'utf8').matchAll(pattern),
          (match) => match[1],
        ),
      ),
  );
}

function expectKeys(prefix, names) {
  expect(names.length).toBeGreaterThan(0);
  expect(
    names.map((name) => prefix + name).filter((key) => !english[key] && !english[`${key}_other`]),
  ).toEqual([]);
}

test('both languages have the same keys and placeholders', () => {
  const listPlaceholders = (translations) =>
    Object.entries(translations).map(([key, text]) => [key, text.match(/{{.*?}}/g)?.sort()]);
  expect(listPlaceholders(spanish)).toEqual(listPlaceholders(english));
});

test('every error code is translated', () => {
  expectKeys('errors.', Object.keys(ERROR_STATUSES));
});

test('every field error code is translated', () => {
  expectKeys(
    'validation.',
    findInSource(['rules', 'server'], /(?:addFieldIssue|createFieldError)\([^,]+, '(\w+)'/g),
  );
});

test('every activity type is translated', () => {
  const types = findInSource(
    ['server'],
    /'((?:job|join|member|item|friend|experience|booking|ticket|payment|post|community)_(?:\w+ed|done|paid\w*|\w+_paid|chosen|withdrawn))'/g,
  );
  expectKeys('activity.types.', types);
});

test('every key that the screens name exists', () => {
  const sections = Object.keys(en).join('|');
  expectKeys(
    '',
    findInSource(
      ['mobile'],
      new RegExp(`'((?:${sections})\\.(?!csv'|new'|manita'|topics')[\\w.]+)'`, 'g'),
    ),
  );
});

test.each([
  ['en', '−2.5\u00a0h'],
  ['es', '−2,5\u00a0h'],
])('signed hours in %s', (language, expected) => {
  setLanguage(language);
  expect(formatSignedHours(-2.5)).toBe(expected);
});
