import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createHoursSchema, HOURS_STEP, MAX_HOURS, parseHours } from '../hours.js';
import { toFieldError } from '../validation.js';

const TYPED_HOURS = {
  2.5: 2.5,
  '2,5': 2.5,
  '2:30': 2.5,
  '1,5': 1.5,
  '0,25': 0.25,
  ',5': 0.5,
  ' 2 ': 2,
  '2.': 2,
  '2h': 2,
  '2 horas': 2,
  '2 h 30 min': 2.5,
  '1h15': 1.25,
  '90 min': 1.5,
  '1½': 1.5,
  '1 1/2': 1.5,
  '3/4': 0.75,
};
for (const [text, expectedHours] of Object.entries(TYPED_HOURS)) {
  test(`"${text}" is ${expectedHours} h`, () => {
    assert.equal(parseHours(text), expectedHours);
  });
}

for (const text of ['', 'two', '1,500', '1.2.3', '2:5', '2:75', '1e1', '-1', '11/2']) {
  test(`"${text}" is unreadable`, () => {
    assert.equal(parseHours(text), null);
  });
}

for (const text of ['2,30', '2.3', '2:20']) {
  test(`"${text}" is refused with the nearest steps`, () => {
    const { error } = createHoursSchema().safeParse(parseHours(text));
    assert.deepEqual(toFieldError(error.issues[0]), {
      code: 'hours_step',
      lower: 2.25,
      upper: 2.5,
    });
  });
}

test('every valid amount is read back from each notation', () => {
  for (let hours = HOURS_STEP; hours <= MAX_HOURS; hours += HOURS_STEP) {
    const clockText = `${Math.floor(hours)}:${String((hours % 1) * 60).padStart(2, '0')}`;
    for (const text of [String(hours), String(hours).replace('.', ','), clockText]) {
      assert.equal(createHoursSchema().parse(parseHours(text)), hours);
    }
  }
});
