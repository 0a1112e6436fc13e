// Prints the tables of docs/measurements.md, which also describes the CSV files.
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import {
  MEASUREMENT_KEYS,
  type MeasurementKey,
  type MeasurementUnit,
  type MeasurementValues,
  type MeasurementWarningReason,
  convertAndRoundMeasurement,
  findMeasurementWarnings,
} from '@toile/contract';

type Row = Record<string, string | undefined>;

interface Sample {
  unit: MeasurementUnit;
  values: MeasurementValues;
  /** The key with the injected mistake; undefined if the mistake affects several. */
  key?: MeasurementKey;
}

const GIRTH_KEYS: MeasurementKey[] = ['chest', 'waist', 'hips', 'neck'];
const TORSO_KEYS: MeasurementKey[] = ['chest', 'waist', 'hips'];
const BODY_KEYS = MEASUREMENT_KEYS.filter((key) => key !== 'length');
const ROW_INDEX_PARITIES: Record<string, number> = { selection: 0, 'held-out': 1 };

async function readRows(filePath: string, rowIndexParity: number): Promise<Row[]> {
  const [header = '', ...lines] = (await readFile(filePath, 'utf8')).trim().split(/\r?\n/);
  const columnNames = header.split(',');
  return lines
    .filter((_line, index) => index % 2 === rowIndexParity)
    .map((line) =>
      Object.fromEntries(line.split(',').map((cell, index) => [columnNames[index], cell])),
    );
}

function createSample(row: Row, keys: MeasurementKey[], unit: MeasurementUnit = 'cm'): Sample {
  const entries = keys.map((key) => [
    key,
    convertAndRoundMeasurement(Number(row[`${key}_cm`]), 'cm', unit),
  ]);
  return { unit, values: Object.fromEntries(entries) };
}

/** One sample for each of `samples` and each of `keys`, with that key's value changed. */
function changeEachValue(
  samples: Sample[],
  keys: MeasurementKey[],
  changeValue: (value: number) => number,
): Sample[] {
  return samples.flatMap(({ unit, values }) =>
    keys.map((key) => ({
      unit,
      key,
      values: { ...values, [key]: changeValue(Number(values[key])) },
    })),
  );
}

function swapValues(samples: Sample[], first: MeasurementKey, second: MeasurementKey): Sample[] {
  return samples.map(({ unit, values }) => ({
    unit,
    key: first,
    values: { ...values, [first]: values[second], [second]: values[first] },
  }));
}

function formatPercentage(count: number, totalCount: number): string {
  return `${((100 * count) / totalCount).toFixed(2)}%`;
}

function printResult(name: string, samples: Sample[], reason?: MeasurementWarningReason): void {
  const results = samples.map((sample) => ({
    ...sample,
    warnings: findMeasurementWarnings(sample),
  }));
  const warnedCount = results.filter(({ warnings }) => warnings.length > 0).length;
  const explainedCount = results.filter(({ key, warnings }) =>
    warnings.some((warning) => warning.reason === reason && (!key || warning.key === key)),
  ).length;
  const cells = [
    name,
    samples.length,
    formatPercentage(warnedCount, samples.length),
    reason ? formatPercentage(explainedCount, samples.length) : '',
  ];
  console.log(`| ${cells.join(' | ')} |`);
}

function printMistakeResults(name: string, adults: Row[], keys: MeasurementKey[]): void {
  const cmSamples = adults.map((row) => createSample(row, keys));
  const inchSamples = adults.map((row) => createSample(row, keys, 'in'));
  const girthKeys = keys.filter((key) => GIRTH_KEYS.includes(key));
  const convertToInches = (value: number): number => convertAndRoundMeasurement(value, 'cm', 'in');

  const mistakes: [string, Sample[], MeasurementWarningReason][] = [
    [
      'one girth halved',
      changeEachValue([...cmSamples, ...inchSamples], girthKeys, (value) => value / 2),
      'measured_flat',
    ],
    ['one inch value in a cm set', changeEachValue(cmSamples, keys, convertToInches), 'wrong_unit'],
    [
      'all inches, marked cm',
      inchSamples.map(({ values }) => ({ unit: 'cm', values })),
      'wrong_unit',
    ],
    [
      'all cm, marked inches',
      cmSamples.map(({ values }) => ({ unit: 'in', values })),
      'wrong_unit',
    ],
    [
      'one value divided by 10',
      changeEachValue(cmSamples, keys, (value) => value / 10),
      'slipped_digit',
    ],
    ['waist and hips swapped', swapValues(cmSamples, 'waist', 'hips'), 'swapped'],
  ];
  for (const [mistake, samples, reason] of mistakes) {
    printResult(`${name}: ${mistake}`, samples, reason);
  }
}

const [dataDirectory, half = 'held-out'] = process.argv.slice(2);
const rowIndexParity = ROW_INDEX_PARITIES[half];
if (dataDirectory === undefined || rowIndexParity === undefined) {
  console.error(
    'Usage: node scripts/evaluate-measurement-warnings.ts <directory> [selection|held-out]',
  );
  process.exit(1);
}

const adults = await readRows(path.join(dataDirectory, 'adults.csv'), rowIndexParity);
const children = await readRows(path.join(dataDirectory, 'children.csv'), rowIndexParity);
const fullSamples = adults.map((row) => createSample(row, BODY_KEYS));
const shirtmakerSamples = adults
  .map((row) => ({ ...row, neck_cm: row.neck_base_cm, sleeve_cm: row.sleeve_from_spine_cm }))
  .map((row) => createSample(row, BODY_KEYS));

console.log('| Sets | Count | Warned | Right value and cause |\n| --- | --: | --: | --: |');
printResult('Adults, in cm', fullSamples);
printResult(
  'Adults, in inches',
  adults.map((row) => createSample(row, BODY_KEYS, 'in')),
);
printResult('Adults, neck at its base and sleeve from the spine', shirtmakerSamples);
printResult(
  'Children, height and waist',
  children.map((row) => createSample(row, ['height', 'waist'])),
);
printResult(
  'Children, waist only',
  children.map((row) => createSample(row, ['waist'])),
);
printMistakeResults('8 values', adults, BODY_KEYS);
printResult(
  '8 values: sleeve and inseam swapped',
  swapValues(fullSamples, 'sleeve', 'inseam'),
  'swapped',
);
printMistakeResults('Chest, waist, hips', adults, TORSO_KEYS);
