import {
  MEASUREMENT_KEYS,
  type MeasurementKey,
  type MeasurementUnit,
  formatMeasurement,
} from '@toile/contract';

export const MEASUREMENT_LABELS: Record<MeasurementKey, string> = {
  chest: 'Chest',
  waist: 'Waist',
  hips: 'Hips',
  shoulder: 'Shoulder',
  sleeve: 'Sleeve',
  inseam: 'Inseam',
  length: 'Length',
  neck: 'Neck',
  height: 'Height',
};

export const MEASUREMENT_OPTIONS = MEASUREMENT_KEYS.map((value) => ({
  value,
  label: MEASUREMENT_LABELS[value],
}));

export const UNIT_NAMES: Record<MeasurementUnit, string> = { cm: 'centimetres', in: 'inches' };
export const OTHER_UNITS: Record<MeasurementUnit, MeasurementUnit> = { cm: 'in', in: 'cm' };

/** "29 ½ in" */
export function formatMeasurementWithUnit(value: number, unit: MeasurementUnit): string {
  return `${formatMeasurement(value, unit)} ${unit}`;
}

/** "chest, waist and hips" */
export function formatMeasurementNames(keys: readonly MeasurementKey[]): string {
  const names = keys.map((key) => MEASUREMENT_LABELS[key].toLowerCase());
  return [names.slice(0, -1).join(', '), names.at(-1)].filter(Boolean).join(' and ');
}
