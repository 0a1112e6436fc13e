import {
  MEASUREMENT_KEYS,
  type MeasurementUnit,
  type Measurements,
  convertMeasurements,
} from '@toile/contract';

import { MEASUREMENT_LABELS } from './measurement-labels';
import { convertToTapeValue } from './tape-value';

export interface MeasurementEntry {
  id: string;
  name: string;
  /** Undefined if the measurement was removed. */
  value: number | undefined;
  /** Undefined if the measurement was added. */
  previousValue: number | undefined;
}

function mapValuesById(measurements: Measurements): Map<string, { name: string; value?: number }> {
  const valuesById = new Map<string, { name: string; value?: number }>(
    MEASUREMENT_KEYS.map((key) => [
      key,
      { name: MEASUREMENT_LABELS[key], value: measurements.values[key] },
    ]),
  );
  measurements.customValues.forEach((customValue, index, customValues) => {
    // Custom names need not be unique.
    const occurrenceCount = customValues
      .slice(0, index)
      .filter(({ name }) => name === customValue.name).length;
    valuesById.set(`custom.${occurrenceCount}.${customValue.name}`, customValue);
  });
  return valuesById;
}

/** Every standard and custom value of either argument, in `unit` and in display order. */
export function listMeasurementEntries(
  measurements: Measurements,
  unit: MeasurementUnit,
  previousMeasurements: Measurements = measurements,
): MeasurementEntry[] {
  const current = mapValuesById(measurements);
  // Converting through the current unit keeps rounding from showing as a change.
  const previous = mapValuesById(convertMeasurements(previousMeasurements, measurements.unit));
  const convertValue = (value: number | undefined): number | undefined =>
    value && convertToTapeValue(value, measurements.unit, unit);
  return [...new Map([...previous, ...current])]
    .map(([id, { name }]) => ({
      id,
      name,
      value: convertValue(current.get(id)?.value),
      previousValue: convertValue(previous.get(id)?.value),
    }))
    .filter(({ value, previousValue }) => value !== undefined || previousValue !== undefined);
}

export function listChangedEntries(
  measurements: Measurements,
  previousMeasurements: Measurements,
): MeasurementEntry[] {
  return listMeasurementEntries(measurements, measurements.unit, previousMeasurements).filter(
    ({ value, previousValue }) => value !== previousValue,
  );
}
