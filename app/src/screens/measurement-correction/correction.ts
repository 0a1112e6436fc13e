import { LIMITS, MEASUREMENT_KEYS, type Measurements, convertMeasurements } from '@toile/contract';

/**
 * The values that `corrected` adds to or changes in `previous`, in their common unit. `length` is
 * omitted because it belongs to one garment.
 */
export function selectReusableChanges(
  previous: Measurements,
  corrected: Measurements,
): Measurements {
  const changedKeys = MEASUREMENT_KEYS.filter((key) => {
    const value = corrected.values[key];
    return key !== 'length' && value !== undefined && value !== previous.values[key];
  });
  return {
    unit: corrected.unit,
    values: Object.fromEntries(changedKeys.map((key) => [key, corrected.values[key]])),
    customValues: corrected.customValues.filter(
      ({ name, value }) =>
        !previous.customValues.some((other) => other.name === name && other.value === value),
    ),
  };
}

/** The result keeps the unit of `set` and its other values, which may be newer than the order's. */
export function mergeChanges(set: Measurements, changes: Measurements): Measurements {
  const { values, customValues } = convertMeasurements(changes, set.unit);
  const updatedCustomValues = set.customValues.map(
    (saved) => customValues.find(({ name }) => name === saved.name) ?? saved,
  );
  const addedCustomValues = customValues.filter((added) => !updatedCustomValues.includes(added));
  return {
    unit: set.unit,
    values: { ...set.values, ...values },
    customValues: [...updatedCustomValues, ...addedCustomValues].slice(
      0,
      LIMITS.customMeasurementCount,
    ),
  };
}
