import { z } from 'zod';

import { LIMITS } from './limits.ts';
import { createTextSchema } from './schemas.ts';

export const MEASUREMENT_KEYS = [
  'chest',
  'waist',
  'hips',
  'shoulder',
  'sleeve',
  'inseam',
  'length',
  'neck',
  'height',
] as const;

const CENTIMETRES_PER_INCH = 2.54;
export const MIN_MEASUREMENT_CM = 1;
export const MAX_MEASUREMENT_CM = 300;

export const measurementKeySchema = z.enum(MEASUREMENT_KEYS);
export type MeasurementKey = z.infer<typeof measurementKeySchema>;

export const measurementUnitSchema = z.enum(['cm', 'in']);
export type MeasurementUnit = z.infer<typeof measurementUnitSchema>;

export const measurementValuesSchema = z.partialRecord(measurementKeySchema, z.number());
export type MeasurementValues = z.infer<typeof measurementValuesSchema>;

export const customMeasurementsSchema = z
  .array(
    z.object({ name: createTextSchema(1, LIMITS.customMeasurementNameLength), value: z.number() }),
  )
  .max(LIMITS.customMeasurementCount);
export type CustomMeasurement = z.infer<typeof customMeasurementsSchema>[number];

export const measurementSnapshotSchema = z.object({
  label: z.string(),
  unit: measurementUnitSchema,
  values: measurementValuesSchema,
  customValues: customMeasurementsSchema,
});
export type MeasurementSnapshot = z.infer<typeof measurementSnapshotSchema>;
export type Measurements = Omit<MeasurementSnapshot, 'label'>;

/** Converts without rounding. */
export function convertMeasurement(
  value: number,
  sourceUnit: MeasurementUnit,
  targetUnit: MeasurementUnit,
): number {
  if (sourceUnit === targetUnit) return value;
  return targetUnit === 'cm' ? value * CENTIMETRES_PER_INCH : value / CENTIMETRES_PER_INCH;
}

function roundToMillimetre(valueCm: number): number {
  return Math.round(valueCm * 10) / 10;
}

/**
 * Converts for display and for switching a set's unit. Centimetres get 1 decimal. Inches become an
 * eighth if it equals `value` to the millimetre, and get 2 decimals otherwise, so that a value in
 * millimetres or in eighths survives a round trip.
 */
export function convertAndRoundMeasurement(
  value: number,
  sourceUnit: MeasurementUnit,
  targetUnit: MeasurementUnit,
): number {
  if (sourceUnit === targetUnit) return value;
  const exactValue = convertMeasurement(value, sourceUnit, targetUnit);
  if (targetUnit === 'cm') return roundToMillimetre(exactValue);

  const nearestEighth = Math.round(exactValue * 8) / 8;
  const isSameLength =
    roundToMillimetre(convertMeasurement(nearestEighth, 'in', 'cm')) === roundToMillimetre(value);
  return isSameLength ? nearestEighth : Math.round(exactValue * 100) / 100;
}

/** Applies `convertAndRoundMeasurement` to every standard and custom value of `measurements`. */
export function convertMeasurements(
  { unit, values, customValues }: Measurements,
  targetUnit: MeasurementUnit,
): Measurements {
  const convertValue = (value: number): number =>
    convertAndRoundMeasurement(value, unit, targetUnit);
  return {
    unit: targetUnit,
    values: Object.fromEntries(
      Object.entries(values).map(([key, value]) => [key, convertValue(value)]),
    ),
    customValues: customValues.map(({ name, value }) => ({ name, value: convertValue(value) })),
  };
}

export function isMeasurementInRange(value: number, unit: MeasurementUnit): boolean {
  const valueCm = convertAndRoundMeasurement(value, unit, 'cm');
  return valueCm >= MIN_MEASUREMENT_CM && valueCm <= MAX_MEASUREMENT_CM;
}

export function findMissingMeasurementKeys(
  requiredKeys: readonly MeasurementKey[],
  values: MeasurementValues,
): MeasurementKey[] {
  return requiredKeys.filter((key) => values[key] === undefined);
}

/** Measurements as a request sends them: at least one value, each within range for `unit`. */
export const measurementsInputSchema = z
  .object({
    unit: measurementUnitSchema,
    values: measurementValuesSchema,
    customValues: customMeasurementsSchema.default([]),
  })
  .superRefine(({ unit, values, customValues }, context) => {
    const entries = [
      ...Object.entries(values).map(([key, value]) => ({ path: ['values', key], value })),
      ...customValues.map(({ value }, index) => ({
        path: ['customValues', index, 'value'],
        value,
      })),
    ];
    if (entries.length === 0) {
      context.addIssue({ code: 'custom', path: ['values'], message: 'Expected at least 1 value' });
    }
    for (const { path, value } of entries) {
      if (isMeasurementInRange(value, unit)) continue;
      const message = `${value} ${unit} is outside ${MIN_MEASUREMENT_CM} to ${MAX_MEASUREMENT_CM} cm`;
      context.addIssue({ code: 'custom', path, message });
    }
  });
