import { expect, test } from 'vitest';

import { convertAndRoundMeasurement, isMeasurementInRange } from '../src/index.ts';

test.each([
  [30, 'in', 76.2, 'cm'],
  [76.2, 'cm', 30, 'in'],
  [29.5, 'in', 74.9, 'cm'],
  [74.9, 'cm', 29.5, 'in'],
  [86.5, 'cm', 34.06, 'in'],
  [86.36, 'cm', 86.36, 'cm'],
])('converts %d %s to %d %s', (value, sourceUnit, expectedValue, targetUnit) => {
  expect(convertAndRoundMeasurement(value, sourceUnit, targetUnit)).toBe(expectedValue);
});

test.each([
  ['eighth of an inch', 'in', 'cm', 8],
  ['millimetre', 'cm', 'in', 10],
])('every %s survives a round trip', (_description, unit, otherUnit, denominator) => {
  const values = Array.from({ length: 300 * denominator }, (_, index) => (index + 1) / denominator);

  const results = values
    .map((value) => convertAndRoundMeasurement(value, unit, otherUnit))
    .map((value) => convertAndRoundMeasurement(value, otherUnit, unit));

  expect(results).toEqual(values);
});

test.each([1, 300])('%i cm stays within range after a switch to inches', (valueCm) => {
  const valueInches = convertAndRoundMeasurement(valueCm, 'cm', 'in');

  expect(isMeasurementInRange(valueInches, 'in')).toBe(true);
});
