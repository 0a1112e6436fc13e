import {
  MAX_MEASUREMENT_CM,
  MIN_MEASUREMENT_CM,
  type MeasurementUnit,
  formatMeasurement,
  parseMeasurement,
} from '@toile/contract';
import { z } from 'zod';

import { OTHER_UNITS } from './measurement-labels';
import { convertToTapeValue } from './tape-value';

export const measurementInputSchema = z.object({
  text: z.string(),
  /** The text in the other unit that `text` was converted from. An edit removes it. */
  originalText: z.string().optional(),
});
export type MeasurementInput = z.infer<typeof measurementInputSchema>;

const RANGE_TEXTS: Record<MeasurementUnit, string> = {
  cm: `${MIN_MEASUREMENT_CM} and ${MAX_MEASUREMENT_CM} cm`,
  in: '½ and 118 in',
};
const EXAMPLE_TEXTS: Record<MeasurementUnit, string> = { cm: '86.5', in: '34 ½' };

export function createMeasurementInput(
  value: number | undefined,
  unit: MeasurementUnit,
): MeasurementInput {
  return { text: value === undefined ? '' : formatMeasurement(value, unit) };
}

/** Undefined for empty or invalid text. */
export function parseMeasurementValue(text: string, unit: MeasurementUnit): number | undefined {
  const result = parseMeasurement(text, unit);
  return result.ok ? result.value : undefined;
}

/** Empty text is an error only if `emptyMessage` is given. */
export function findMeasurementError(
  text: string,
  unit: MeasurementUnit,
  emptyMessage?: string,
): string | undefined {
  const result = parseMeasurement(text, unit);
  if (result.ok) return undefined;
  switch (result.reason) {
    case 'empty':
      return emptyMessage;
    case 'out_of_range':
      return `Enter between ${RANGE_TEXTS[unit]}`;
    case 'ambiguous':
      return `That could be read two ways. Enter one number, like ${EXAMPLE_TEXTS[unit]}`;
    case 'invalid':
      return `Enter a number, like ${EXAMPLE_TEXTS[unit]}`;
  }
}

/** Converts from `unit` to the other unit. Invalid text is kept as typed. */
export function switchInputUnit(
  { text, originalText }: MeasurementInput,
  unit: MeasurementUnit,
): MeasurementInput {
  if (originalText !== undefined) return { text: originalText };
  const value = parseMeasurementValue(text, unit);
  if (value === undefined) return { text, originalText: text };
  const targetUnit = OTHER_UNITS[unit];
  const targetValue = convertToTapeValue(value, unit, targetUnit);
  return { ...createMeasurementInput(targetValue, targetUnit), originalText: text };
}
