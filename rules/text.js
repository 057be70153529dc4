import { z } from 'zod';
import { addFieldIssue } from './validation.js';

// PostgreSQL rejects NUL, and a lone surrogate has no UTF-8 encoding.
// eslint-disable-next-line no-control-regex
const UNSTORABLE_CHARACTER = /[\u0000-\u0008\u000e-\u001f\p{Surrogate}]/u;
const INVISIBLE_TEXT = /^[\s\p{Default_Ignorable_Code_Point}]*$/u;
const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
const PUNCTUATION = /[^\p{Letter}\p{Number}\p{Mark}]+/gu;

// Unicode normalization does not decompose these letters.
const LETTER_REPLACEMENTS = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i' };

/** Returns the search form of `text`: lowercase, without accents or punctuation. */
export function foldText(text) {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_ACCENTS, '')
    .replace(/[ßæœøłđı]/g, (letter) => LETTER_REPLACEMENTS[letter])
    .replace(PUNCTUATION, ' ')
    .trim();
}

/** Counts code points, so that an emoji is one character as it is in PostgreSQL. */
export function countCharacters(text) {
  return Array.from(text).length;
}

function normalizeText(text, isMultiline) {
  if (INVISIBLE_TEXT.test(text)) return '';
  const trimmedText = text.normalize('NFC').trim();
  return isMultiline ? trimmedText.replace(/\r\n?/g, '\n') : trimmedText.replace(/\s+/g, ' ');
}

/** The schema for all user-typed text. `min` and `max` apply after trimming. */
export function createTextSchema({ min = 0, max, isMultiline = false }) {
  return z
    .string()
    .overwrite((text) => normalizeText(text, isMultiline))
    .superRefine((text, refinement) => {
      const characterCount = countCharacters(text);
      if (UNSTORABLE_CHARACTER.test(text)) addFieldIssue(refinement, 'invalid_characters');
      else if (characterCount === 0 && min > 0) addFieldIssue(refinement, 'required');
      else if (characterCount < min) addFieldIssue(refinement, 'too_short', { min });
      else if (characterCount > max) addFieldIssue(refinement, 'too_long', { max });
    });
}

export const SEARCH_LIMITS = { max: 100 };
export const searchQuerySchema = createTextSchema(SEARCH_LIMITS).optional();
