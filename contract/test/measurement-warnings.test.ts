import { expect, test } from 'vitest';

import { findMeasurementWarnings } from '../src/index.ts';

const ADULT_VALUES_CM = {
  chest: 92,
  waist: 74,
  hips: 99,
  shoulder: 40,
  sleeve: 58,
  inseam: 80,
  neck: 34,
  height: 168,
};

function createFullValues(valueList) {
  return Object.fromEntries(
    Object.keys(ADULT_VALUES_CM).map((key, index) => [key, valueList[index]]),
  );
}

test.each([
  ['no values', {}],
  ['an adult', ADULT_VALUES_CM],
  ['a newborn', createFullValues([41, 41, 41, 16.8, 19.2, 16, 22, 56])],
  ["a newborn's girths", { chest: 41, waist: 41, hips: 41 }],
  ['a small newborn', { chest: 34, waist: 33, height: 50 }],
  ['a one-year-old', createFullValues([50, 47, 50, 20.4, 27.6, 31, 25, 80])],
  ['a two-year-old', createFullValues([54, 51, 54, 22, 32, 38, 26, 92])],
  ['a seven-year-old', createFullValues([63, 57, 66, 28, 43, 55, 28, 122])],
  ['a very large adult', createFullValues([170, 178, 185, 56, 62, 72, 54, 170])],
  ['a very tall adult', createFullValues([118, 98, 116, 54, 76, 104, 44, 216])],
  ['an adult of short stature', createFullValues([88, 76, 98, 36, 38, 45, 35, 125])],
  ['a narrow natural waist', { chest: 96, waist: 62, hips: 108 }],
  ['a pregnancy', { chest: 98, waist: 116, hips: 108 }],
  ['a sleeve measured from the spine', { ...ADULT_VALUES_CM, sleeve: 84, inseam: 72 }],
  ['a shoulder measured across the back', { ...ADULT_VALUES_CM, shoulder: 47 }],
  ['the length of a short skirt', { ...ADULT_VALUES_CM, length: 35 }],
  ['the length of a gown with a train', { ...ADULT_VALUES_CM, length: 220 }],
  ['a single value', { waist: 74 }],
  ['a field that is undefined', { chest: 92, waist: undefined }],
])('gives no warning for %s', (_description, values) => {
  expect(findMeasurementWarnings({ unit: 'cm', values })).toEqual([]);
});

test("gives no warning for an infant's set in inches", () => {
  expect(findMeasurementWarnings({ unit: 'in', values: { chest: 16 } })).toEqual([]);
});

test.each([
  ['cm', { ...ADULT_VALUES_CM, hips: 39 }, 'hips', 'wrong_unit', 99.1],
  ['cm', { chest: 92, waist: 74, hips: 39 }, 'hips', 'wrong_unit', 99.1],
  ['cm', { chest: 92, hips: 39 }, 'hips', 'wrong_unit', 99.1],
  ['cm', { hips: 39 }, 'hips', 'wrong_unit', 99.1],
  ['cm', { waist: 82, inseam: 31 }, 'inseam', 'wrong_unit', 78.7],
  ['in', { chest: 36, waist: 76.2, hips: 39 }, 'waist', 'wrong_unit', 30],
  ['in', { chest: 36, length: 101.6 }, 'length', 'wrong_unit', 40],
  ['cm', { ...ADULT_VALUES_CM, waist: 37 }, 'waist', 'measured_flat', 74],
  ['cm', { chest: 46, waist: 74, hips: 99 }, 'chest', 'measured_flat', 92],
  ['in', { chest: 36, waist: 14.5 }, 'waist', 'measured_flat', 29],
  ['in', { chest: 36, waist: 14.75, hips: 39 }, 'waist', 'measured_flat', 29.5],
  ['cm', { ...ADULT_VALUES_CM, waist: 7.4 }, 'waist', 'slipped_digit', 74],
  ['cm', { ...ADULT_VALUES_CM, waist: 174 }, 'waist', 'slipped_digit', 74],
  ['cm', { ...ADULT_VALUES_CM, inseam: 8 }, 'inseam', 'slipped_digit', 80],
  ['cm', { ...ADULT_VALUES_CM, neck: 140 }, 'neck', 'slipped_digit', 40],
  ['cm', { ...ADULT_VALUES_CM, neck: 83 }, 'neck', 'slipped_digit', 38],
  ['cm', { ...ADULT_VALUES_CM, neck: 77 }, 'neck', 'unusual', undefined],
  ['cm', { ...ADULT_VALUES_CM, length: 4 }, 'length', 'unusual', undefined],
])('in %s, %j warns about %s with reason %s', (unit, values, key, reason, suggestedValue) => {
  expect(findMeasurementWarnings({ unit, values })).toEqual([{ key, reason, suggestedValue }]);
});

test.each([
  ['cm', { chest: 36, waist: 29, hips: 39 }, [91.4, 73.7, 99.1]],
  ['in', { chest: 91.4, waist: 73.7, hips: 99.1 }, [36, 29, 39]],
])(
  'warns about every value when a set marked %s is in the other unit',
  (unit, values, suggestions) => {
    const warnings = findMeasurementWarnings({ unit, values });

    expect(warnings).toMatchObject(
      suggestions.map((suggestedValue) => ({ reason: 'wrong_unit', suggestedValue })),
    );
  },
);

test('warns about both of two swapped fields', () => {
  const values = { ...ADULT_VALUES_CM, waist: 99, hips: 74 };

  expect(findMeasurementWarnings({ unit: 'cm', values })).toEqual([
    { key: 'waist', reason: 'swapped', suggestedValue: 74, otherKey: 'hips' },
    { key: 'hips', reason: 'swapped', suggestedValue: 99, otherKey: 'waist' },
  ]);
});

test('warns about each girth when all were measured flat', () => {
  const values = { chest: 46, waist: 37, hips: 49.5, height: 168 };

  expect(findMeasurementWarnings({ unit: 'cm', values })).toEqual([
    { key: 'chest', reason: 'measured_flat', suggestedValue: 92 },
    { key: 'waist', reason: 'measured_flat', suggestedValue: 74 },
    { key: 'hips', reason: 'measured_flat', suggestedValue: 99 },
  ]);
});

test('names the cause of each of two different mistakes', () => {
  const values = { ...ADULT_VALUES_CM, waist: 37, sleeve: 23 };

  expect(findMeasurementWarnings({ unit: 'cm', values })).toEqual([
    { key: 'waist', reason: 'measured_flat', suggestedValue: 74 },
    { key: 'sleeve', reason: 'wrong_unit', suggestedValue: 58.4 },
  ]);
});
