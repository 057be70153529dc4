import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { createTextSchema, foldText } from '../text.js';
import { toFieldError } from '../validation.js';

const nameSchema = createTextSchema({ min: 2, max: 5 });
const getErrorCode = (text) => toFieldError(nameSchema.safeParse(text).error.issues[0]).code;

test('folding ignores case, accents and punctuation', () => {
  assert.deepEqual(['MÁLAGA', 'St. Louis', 'Łódź', 'L’Hospitalet'].map(foldText), [
    'malaga',
    'st louis',
    'lodz',
    'l hospitalet',
  ]);
});

test('folded text holds no LIKE wildcard or escape', () => {
  const property = fc.property(fc.string({ unit: 'binary' }), fc.string(), (unicode, ascii) => {
    assert.doesNotMatch(foldText(unicode + ascii), /[%_\\]/);
  });
  fc.assert(property, { seed: 1 });
});

test('a single line is trimmed and its whitespace collapsed', () => {
  assert.equal(nameSchema.parse(' a \u00a0\n b '), 'a b');
});

test('multiline text keeps its line breaks', () => {
  assert.equal(createTextSchema({ max: 9, isMultiline: true }).parse('a\r\n\r\nb\n'), 'a\n\nb');
});

test('an emoji or a decomposed accent counts as one character', () => {
  assert.equal(nameSchema.parse('🙌🙌🙌🙌e\u0301'), '🙌🙌🙌🙌é');
});

test('invisible characters alone count as empty', () => {
  assert.equal(getErrorCode('\u200b\u200b\u3164'), 'required');
});

test('NUL and lone surrogates are refused', () => {
  assert.deepEqual(['ab\0', 'ab\ud83d'].map(getErrorCode), [
    'invalid_characters',
    'invalid_characters',
  ]);
});
