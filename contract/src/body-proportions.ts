import type { MeasurementKey } from './measurements.ts';

/** `length` belongs to the garment, so it has no relation to the other values. */
export type BodyKey = Exclude<MeasurementKey, 'length'>;
export type BodyValuesCm = Partial<Record<BodyKey, number>>;

type SizeBand = Record<BodyKey, readonly [minCm: number, typicalCm: number, maxCm: number]>;
type RatioLimit = [numerator: BodyKey, denominator: BodyKey, min: number, max: number];

// The sleeve limits allow for shirtmakers, who measure from the centre back.
const INFANT_BAND: SizeBand = {
  chest: [30, 46, 58],
  waist: [28, 45, 58],
  hips: [28, 46, 60],
  shoulder: [13, 19, 27],
  sleeve: [14, 24, 45],
  inseam: [12, 24, 40],
  neck: [18, 24, 30],
  height: [44, 70, 95],
};

const YOUNG_CHILD_BAND: SizeBand = {
  chest: [47, 57, 76],
  waist: [38, 53, 75],
  hips: [47, 59, 80],
  shoulder: [19, 25, 33],
  sleeve: [26, 37, 60],
  inseam: [28, 45, 60],
  neck: [21, 27, 32],
  height: [80, 105, 125],
};

const OLDER_CHILD_BAND: SizeBand = {
  chest: [54, 71, 105],
  waist: [43, 62, 105],
  hips: [54, 75, 110],
  shoulder: [24, 32, 42],
  sleeve: [36, 50, 82],
  inseam: [45, 65, 82],
  neck: [24, 30, 38],
  height: [112, 140, 170],
};

const ADULT_BAND: SizeBand = {
  chest: [66, 96, 190],
  waist: [50, 80, 185],
  hips: [68, 100, 200],
  shoulder: [27, 41, 66],
  sleeve: [35, 59, 112],
  inseam: [42, 79, 115],
  neck: [26, 36, 62],
  height: [115, 170, 225],
};

const NON_INFANT_BANDS = [YOUNG_CHILD_BAND, OLDER_CHILD_BAND, ADULT_BAND];

const RATIO_LIMITS: RatioLimit[] = [
  ['waist', 'chest', 0.55, 1.22],
  ['waist', 'hips', 0.55, 1.3],
  ['chest', 'hips', 0.64, 1.5],
  ['neck', 'chest', 0.22, 0.6],
  ['shoulder', 'chest', 0.22, 0.62],
  ['sleeve', 'inseam', 0.55, 1.35],
  ['chest', 'height', 0.4, 1.15],
  ['waist', 'height', 0.3, 1.15],
  ['hips', 'height', 0.42, 1.25],
  ['sleeve', 'height', 0.26, 0.6],
  ['inseam', 'height', 0.25, 0.56],
];

/** A waist well above the chest or hips is plausible only from this size up. */
const LARGE_WAIST_CM = 110;
const SMALL_WAIST_RATIO_LIMITS: RatioLimit[] = [
  ['waist', 'chest', 0, 1.15],
  ['waist', 'hips', 0, 1.15],
];

/** An infant's three girths are almost equal, and large in relation to height. */
const INFANT_RATIO_LIMITS: RatioLimit[] = [
  ['waist', 'chest', 0.92, Infinity],
  ['waist', 'hips', 0.92, Infinity],
  ['chest', 'hips', 0, 1.06],
  ['chest', 'height', 0.58, Infinity],
  ['waist', 'height', 0.55, Infinity],
  ['inseam', 'height', 0, 0.42],
];
/** The waist of the smallest size in infant size charts is 41 cm. */
const MIN_CHARTED_WAIST_CM = 40;

function listBodyEntries(values: BodyValuesCm): [BodyKey, number][] {
  return Object.entries(values) as [BodyKey, number][];
}

function areRatiosWithin(values: BodyValuesCm, limits: RatioLimit[]): boolean {
  return limits.every(([numeratorKey, denominatorKey, min, max]) => {
    const numerator = values[numeratorKey];
    const denominator = values[denominatorKey];
    if (numerator === undefined || denominator === undefined) return true;
    return numerator / denominator >= min && numerator / denominator <= max;
  });
}

function findMatchingBands(values: BodyValuesCm, bands: SizeBand[]): SizeBand[] {
  const hasLargeWaist = (values.waist ?? 0) >= LARGE_WAIST_CM;
  const limits = hasLargeWaist ? RATIO_LIMITS : [...RATIO_LIMITS, ...SMALL_WAIST_RATIO_LIMITS];
  if (!areRatiosWithin(values, limits)) return [];
  return bands.filter((band) =>
    listBodyEntries(values).every(([key, value]) => value >= band[key][0] && value <= band[key][2]),
  );
}

export function isPlausibleChildOrAdult(values: BodyValuesCm): boolean {
  return findMatchingBands(values, NON_INFANT_BANDS).length > 0;
}

export function isPlausibleInfant(values: BodyValuesCm): boolean {
  return findMatchingBands(values, [INFANT_BAND]).length > 0;
}

/** Whether `values` tell an infant in centimetres apart from an adult in inches. */
export function hasInfantProportions(values: BodyValuesCm): boolean {
  const hasInfantSize = values.height !== undefined || (values.waist ?? 0) >= MIN_CHARTED_WAIST_CM;
  return (
    Object.keys(values).length > 1 && hasInfantSize && areRatiosWithin(values, INFANT_RATIO_LIMITS)
  );
}

/**
 * How far `values` are from typical proportions: 0 for a typical body, Infinity for an implausible
 * one. It is the spread of `log(value / typical)`, so a uniformly large body deviates little.
 */
export function calculateDeviation(values: BodyValuesCm): number {
  const deviations = findMatchingBands(values, [INFANT_BAND, ...NON_INFANT_BANDS]).map((band) => {
    // The leading 0 stands for the typical size, which a single value is then compared with.
    const logRatios = [
      0,
      ...listBodyEntries(values).map(([key, value]) => Math.log(value / band[key][1])),
    ];
    const mean = logRatios.reduce((sum, logRatio) => sum + logRatio) / logRatios.length;
    return Math.hypot(...logRatios.map((logRatio) => logRatio - mean));
  });
  return Math.min(...deviations);
}
