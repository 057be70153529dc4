import { z } from 'zod';
import { AppError } from './errors.js';
import { addFieldIssue } from './validation.js';

// Quarter-hours are exact in binary floating point, so sums and comparisons need no rounding.
export const HOURS_STEP = 0.25;
export const MAX_HOURS = 40;
export const BALANCE_FLOOR = -5;

const HOUR_UNIT = '(?:h|hs|hrs?|hours?|horas?)';
const MINUTE_UNIT = '(?:m|mins?|minutes?|minutos?)';
const FRACTIONS = { '¼': 0.25, '½': 0.5, '¾': 0.75, '1/4': 0.25, '1/2': 0.5, '3/4': 0.75 };

const HOURS_FORMATS = [
  {
    pattern: new RegExp(`^(\\d+[.,]?\\d{0,2}|[.,]\\d{1,2}) ?${HOUR_UNIT}?$`),
    toHours: (decimal) => Number(decimal.replace(',', '.')),
  },
  {
    pattern: new RegExp(`^(\\d+):([0-5]\\d) ?${HOUR_UNIT}?$`),
    toHours: (hours, minutes) => Number(hours) + minutes / 60,
  },
  {
    pattern: new RegExp(`^(\\d+) ?${HOUR_UNIT} ?([0-5]\\d) ?${MINUTE_UNIT}?$`),
    toHours: (hours, minutes) => Number(hours) + minutes / 60,
  },
  { pattern: new RegExp(`^(\\d+) ?${MINUTE_UNIT}$`), toHours: (minutes) => minutes / 60 },
  {
    pattern: new RegExp(`^(\\d*) ?([¼½¾]|\\b(?:1/4|1/2|3/4)) ?${HOUR_UNIT}?$`),
    toHours: (hours, fraction) => Number(hours) + FRACTIONS[fraction],
  },
];

/** Parses typed hours (`2.5`, `2,5`, `2:30`, `2 h 30 min`) without rounding; null if unreadable. */
export function parseHours(text) {
  const normalizedText = text.trim().toLowerCase().replace(/\s+/g, ' ');
  for (const { pattern, toHours } of HOURS_FORMATS) {
    const match = pattern.exec(normalizedText);
    if (match) return toHours(...match.slice(1));
  }
  return null;
}

export function createHoursSchema({ min = HOURS_STEP, max = MAX_HOURS } = {}) {
  return z.custom().superRefine((hours, refinement) => {
    if (hours === undefined || hours === null) addFieldIssue(refinement, 'required');
    else if (!Number.isFinite(hours)) addFieldIssue(refinement, 'invalid_hours');
    else if (hours < min) addFieldIssue(refinement, 'hours_too_small', { min });
    else if (hours > max) addFieldIssue(refinement, 'hours_too_big', { max });
    else if (hours % HOURS_STEP !== 0) {
      const lower = Math.floor(hours / HOURS_STEP) * HOURS_STEP;
      addFieldIssue(refinement, 'hours_step', { lower, upper: lower + HOURS_STEP });
    }
  });
}

/** Returns the most that an account can pay without passing BALANCE_FLOOR. */
export function getSpendableHours({ balance, held }) {
  return balance - held - BALANCE_FLOOR;
}

/** Throws `not_enough_credits`. Its `missingHours` must reach the payer only. */
export function requireSpendableHours(account, hours) {
  const missingHours = hours - getSpendableHours(account);
  if (missingHours > 0) throw new AppError('not_enough_credits', { missingHours });
}
