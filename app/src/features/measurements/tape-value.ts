import {
  type MeasurementUnit,
  convertAndRoundMeasurement,
  convertMeasurement,
} from '@toile/contract';

export function roundToEighth(inches: number): number {
  return Math.round(inches * 8) / 8;
}

/**
 * Converts to the nearest graduation of a tape measure: a millimetre, or an eighth of an inch. A
 * value that is already in `targetUnit` is returned as entered.
 */
export function convertToTapeValue(
  value: number,
  sourceUnit: MeasurementUnit,
  targetUnit: MeasurementUnit,
): number {
  return sourceUnit === 'cm' && targetUnit === 'in'
    ? roundToEighth(convertMeasurement(value, sourceUnit, targetUnit))
    : convertAndRoundMeasurement(value, sourceUnit, targetUnit);
}
