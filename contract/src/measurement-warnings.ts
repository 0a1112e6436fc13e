import {
  type BodyKey,
  type BodyValuesCm,
  calculateDeviation,
  hasInfantProportions,
  isPlausibleChildOrAdult,
  isPlausibleInfant,
} from './body-proportions.ts';
import {
  MEASUREMENT_KEYS,
  type MeasurementKey,
  type MeasurementUnit,
  type MeasurementValues,
  convertAndRoundMeasurement,
  convertMeasurement,
} from './measurements.ts';

export type MeasurementWarningReason =
  'wrong_unit' | 'measured_flat' | 'swapped' | 'slipped_digit' | 'unusual';

export interface MeasurementWarning {
  key: MeasurementKey;
  reason: MeasurementWarningReason;
  /** The likely value, in the set's unit. Absent for `unusual`. */
  suggestedValue?: number;
  /** For `swapped`: the other field, which has its own warning. */
  otherKey?: MeasurementKey;
}

interface Entry {
  key: BodyKey;
  value: number;
}

/** One possible mistake: the warnings whose suggested values would undo it. */
type Correction = MeasurementWarning[];

const GIRTH_KEYS: readonly BodyKey[] = ['chest', 'waist', 'hips', 'neck'];
const OTHER_UNITS = { cm: 'in', in: 'cm' } as const;
const MIN_GARMENT_LENGTH_CM = 10;
const MAX_GARMENT_LENGTH_CM = 240;

function createUnitWarning(
  { key, value }: { key: MeasurementKey; value: number },
  unit: MeasurementUnit,
): MeasurementWarning {
  const suggestedValue = convertAndRoundMeasurement(value, OTHER_UNITS[unit], unit);
  return { key, reason: 'wrong_unit', suggestedValue };
}

function createFlatWarning({ key, value }: Entry): MeasurementWarning {
  return { key, reason: 'measured_flat', suggestedValue: value * 2 };
}

function listSwapCorrections(entries: Entry[]): Correction[] {
  return entries.flatMap((first, index) =>
    entries.slice(index + 1).map((second): Correction => [
      { key: first.key, reason: 'swapped', suggestedValue: second.value, otherKey: second.key },
      { key: second.key, reason: 'swapped', suggestedValue: first.value, otherKey: first.key },
    ]),
  );
}

function listScaleCorrections(entry: Entry, unit: MeasurementUnit): Correction[] {
  const unitCorrection = [createUnitWarning(entry, unit)];
  return GIRTH_KEYS.includes(entry.key)
    ? [unitCorrection, [createFlatWarning(entry)]]
    : [unitCorrection];
}

/** A moved decimal separator, a lost or extra leading 1, or two transposed digits. */
function listDigitCorrections({ key, value }: Entry): Correction[] {
  const transposedValue = Number(String(value).replace(/^(\d*)(\d)(\d)/, '$1$3$2'));
  return [value * 10, value / 10, value + 100, value - 100, transposedValue].map((candidate) => [
    { key, reason: 'slipped_digit', suggestedValue: Number(candidate.toFixed(3)) },
  ]);
}

function convertToBodyValues(
  entries: Entry[],
  unit: MeasurementUnit,
  correction: Correction = [],
): BodyValuesCm {
  return Object.fromEntries(
    entries.map(({ key, value }) => {
      const suggestedValue = correction.find((warning) => warning.key === key)?.suggestedValue;
      return [key, convertMeasurement(suggestedValue ?? value, unit, 'cm')];
    }),
  );
}

/** The candidate with the smallest deviation, or undefined if none is plausible. */
function findMostTypical<Candidate>(
  candidates: Candidate[],
  getValues: (candidate: Candidate) => BodyValuesCm,
): Candidate | undefined {
  const deviations = candidates.map((candidate) => calculateDeviation(getValues(candidate)));
  const minDeviation = Math.min(...deviations);
  return minDeviation === Infinity ? undefined : candidates[deviations.indexOf(minDeviation)];
}

function findBestCorrection(
  entries: Entry[],
  unit: MeasurementUnit,
  corrections: Correction[],
): Correction | undefined {
  return findMostTypical(corrections, (correction) =>
    convertToBodyValues(entries, unit, correction),
  );
}

function findLargestPlausibleSubset(entries: Entry[], unit: MeasurementUnit): Entry[] {
  const subsets = entries.reduce<Entry[][]>(
    (partialSubsets, entry) => partialSubsets.flatMap((subset) => [subset, [...subset, entry]]),
    [[]],
  );
  for (let size = entries.length - 1; size > 0; size--) {
    const candidates = subsets.filter((subset) => subset.length === size);
    const subset = findMostTypical(candidates, (candidate) => convertToBodyValues(candidate, unit));
    if (subset) return subset;
  }
  return [];
}

/** Compares each value outside the largest plausible subset with that subset. */
function findOutlierWarnings(entries: Entry[], unit: MeasurementUnit): MeasurementWarning[] {
  const referenceEntries = findLargestPlausibleSubset(entries, unit);
  return entries
    .filter((entry) => !referenceEntries.includes(entry))
    .flatMap((entry) => {
      const comparedEntries = [...referenceEntries, entry];
      return (
        findBestCorrection(comparedEntries, unit, listScaleCorrections(entry, unit)) ??
        findBestCorrection(comparedEntries, unit, listDigitCorrections(entry)) ?? [
          { key: entry.key, reason: 'unusual' },
        ]
      );
    });
}

function findBodyWarnings(entries: Entry[], unit: MeasurementUnit): MeasurementWarning[] {
  const valuesCm = convertToBodyValues(entries, unit);
  if (isPlausibleChildOrAdult(valuesCm)) return [];

  const wholeSetCorrection = entries.map((entry) => createUnitWarning(entry, unit));
  if (isPlausibleInfant(valuesCm)) {
    // An adult's inches entered as centimetres also fall into the infant band, and more often.
    if (unit === 'in' || hasInfantProportions(valuesCm)) return [];
    return findBestCorrection(entries, unit, [wholeSetCorrection]) ?? [];
  }

  const corrections = [
    wholeSetCorrection,
    entries.filter(({ key }) => GIRTH_KEYS.includes(key)).map(createFlatWarning),
    ...entries.flatMap((entry) => listScaleCorrections(entry, unit)),
    ...listSwapCorrections(entries),
  ];
  return findBestCorrection(entries, unit, corrections) ?? findOutlierWarnings(entries, unit);
}

function findLengthWarnings(value: number, unit: MeasurementUnit): MeasurementWarning[] {
  const lengthCm = convertMeasurement(value, unit, 'cm');
  if (lengthCm >= MIN_GARMENT_LENGTH_CM && lengthCm <= MAX_GARMENT_LENGTH_CM) return [];
  return unit === 'in' && lengthCm > MAX_GARMENT_LENGTH_CM
    ? [createUnitWarning({ key: 'length', value }, unit)]
    : [{ key: 'length', reason: 'unusual' }];
}

/** At most one warning for each value, and none for a plausible set. See docs/measurements.md. */
export function findMeasurementWarnings({
  unit,
  values,
}: {
  unit: MeasurementUnit;
  values: MeasurementValues;
}): MeasurementWarning[] {
  const bodyEntries = MEASUREMENT_KEYS.flatMap((key) => {
    const value = values[key];
    return key === 'length' || value === undefined ? [] : [{ key, value }];
  });
  return [
    ...findBodyWarnings(bodyEntries, unit),
    ...(values.length === undefined ? [] : findLengthWarnings(values.length, unit)),
  ];
}
