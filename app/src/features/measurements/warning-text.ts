import {
  type MeasurementUnit,
  type MeasurementValues,
  type MeasurementWarning,
  type Measurements,
  findMeasurementWarnings,
  formatMeasurement,
} from '@toile/contract';

import {
  OTHER_UNITS,
  UNIT_NAMES,
  formatMeasurementNames,
  formatMeasurementWithUnit,
} from './measurement-labels';
import { roundToEighth } from './tape-value';

/** The warnings that share one likely cause. */
export interface WarningGroup {
  warnings: MeasurementWarning[];
  title: string;
  description: string;
  /** Absent if no value can be suggested. */
  fix?: { label: string; values: MeasurementValues };
}

function getGroupId({ key, reason, otherKey }: MeasurementWarning): string {
  if (reason === 'swapped') return [key, otherKey].sort().join();
  return reason === 'wrong_unit' || reason === 'measured_flat' ? reason : key;
}

function describeCause(
  { key, reason }: MeasurementWarning,
  isPlural: boolean,
  { unit, values }: Measurements,
): string {
  const value = values[key] ?? 0;
  const valueText = formatMeasurementWithUnit(value, unit);
  switch (reason) {
    case 'wrong_unit': {
      const subject = isPlural ? 'These look' : `${formatMeasurement(value, unit)} looks`;
      return `${subject} like ${UNIT_NAMES[OTHER_UNITS[unit]]}, but this set is in ${UNIT_NAMES[unit]}.`;
    }
    case 'measured_flat':
      return `${isPlural ? 'These' : valueText} may have been measured flat, across a garment. The tape should go all the way round.`;
    case 'swapped':
      return 'These two may have been entered the wrong way round.';
    case 'slipped_digit':
      return `${valueText} may have a mistyped digit.`;
    case 'unusual':
      return `${valueText} may be a slip of the tape or a typing mistake. It is worth measuring again.`;
  }
}

/** A value converted from centimetres is rounded to a graduation of the tape. */
function getSuggestedValue(
  { reason, suggestedValue }: MeasurementWarning,
  unit: MeasurementUnit,
): number | undefined {
  const isConvertedToInches = reason === 'wrong_unit' && unit === 'in';
  return suggestedValue && isConvertedToInches ? roundToEighth(suggestedValue) : suggestedValue;
}

function createFix(warnings: MeasurementWarning[], { unit }: Measurements): WarningGroup['fix'] {
  const [firstWarning] = warnings as [MeasurementWarning];
  const { reason } = firstWarning;
  const suggestedValue = getSuggestedValue(firstWarning, unit);
  if (suggestedValue === undefined) return undefined;
  const values = Object.fromEntries(
    warnings.map((warning) => [warning.key, getSuggestedValue(warning, unit)]),
  );
  if (warnings.length === 1) {
    return { label: `Use ${formatMeasurementWithUnit(suggestedValue, unit)}`, values };
  }
  if (reason === 'swapped') return { label: 'Swap them', values };
  const conversionLabel = `Convert from ${UNIT_NAMES[OTHER_UNITS[unit]]}`;
  return { label: reason === 'wrong_unit' ? conversionLabel : 'Double them', values };
}

/** The text describes the number and its likely cause, never the body. */
export function listWarningGroups(measurements: Measurements): WarningGroup[] {
  const allWarnings = findMeasurementWarnings(measurements);
  return [...new Set(allWarnings.map(getGroupId))].map((groupId) => {
    const warnings = allWarnings.filter((warning) => getGroupId(warning) === groupId);
    const [firstWarning] = warnings as [MeasurementWarning];
    return {
      warnings,
      title: `Check ${formatMeasurementNames(warnings.map(({ key }) => key))}`,
      description: describeCause(firstWarning, warnings.length > 1, measurements),
      fix: createFix(warnings, measurements),
    };
  });
}
