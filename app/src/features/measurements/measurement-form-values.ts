import {
  MEASUREMENT_KEYS,
  type MeasurementKey,
  type MeasurementSnapshot,
  measurementKeySchema,
  measurementLabelSchema,
  measurementUnitSchema,
} from '@toile/contract';
import { z } from 'zod';

import {
  type MeasurementInput,
  createMeasurementInput,
  findMeasurementError,
  measurementInputSchema,
  parseMeasurementValue,
  switchInputUnit,
} from './measurement-input';
import { OTHER_UNITS } from './measurement-labels';

const formValuesSchema = z.object({
  label: measurementLabelSchema,
  unit: measurementUnitSchema,
  values: z.record(measurementKeySchema, measurementInputSchema),
  customValues: z.array(z.object({ name: z.string(), value: measurementInputSchema })),
});
export type MeasurementFormValues = z.input<typeof formValuesSchema>;

function createInputs(
  createInput: (key: MeasurementKey) => MeasurementInput,
): MeasurementFormValues['values'] {
  const entries = MEASUREMENT_KEYS.map((key) => [key, createInput(key)]);
  return Object.fromEntries(entries) as MeasurementFormValues['values'];
}

export function createFormValues(snapshot: MeasurementSnapshot): MeasurementFormValues {
  const { label, unit, values, customValues } = snapshot;
  return {
    label,
    unit,
    values: createInputs((key) => createMeasurementInput(values[key], unit)),
    customValues: customValues.map(({ name, value }) => ({
      name,
      value: createMeasurementInput(value, unit),
    })),
  };
}

/** Omits empty and invalid values. */
export function parseFormValues(formValues: MeasurementFormValues): MeasurementSnapshot {
  const { label, unit, values, customValues } = formValues;
  const entries = MEASUREMENT_KEYS.map((key) => [
    key,
    parseMeasurementValue(values[key].text, unit),
  ]);
  return {
    label,
    unit,
    values: Object.fromEntries(entries.filter(([, value]) => value !== undefined)),
    customValues: customValues.flatMap(({ name, value: { text } }) => {
      const value = parseMeasurementValue(text, unit);
      return value === undefined ? [] : [{ name, value }];
    }),
  };
}

export function switchFormUnit(formValues: MeasurementFormValues): MeasurementFormValues {
  const { label, unit, values, customValues } = formValues;
  return {
    label,
    unit: OTHER_UNITS[unit],
    values: createInputs((key) => switchInputUnit(values[key], unit)),
    customValues: customValues.map(({ name, value }) => ({
      name,
      value: switchInputUnit(value, unit),
    })),
  };
}

export function hasMeasurementText({ values, customValues }: MeasurementFormValues): boolean {
  const inputs = [...Object.values(values), ...customValues.map(({ value }) => value)];
  return inputs.some(({ text }) => text.trim() !== '');
}

export function createMeasurementFormSchema(
  requiredKeys: readonly MeasurementKey[],
): z.ZodType<MeasurementSnapshot, MeasurementFormValues> {
  return formValuesSchema
    .superRefine(({ unit, values, customValues }, context) => {
      function checkText(path: PropertyKey[], text: string, emptyMessage?: string): void {
        const message = findMeasurementError(text, unit, emptyMessage);
        if (message) context.addIssue({ code: 'custom', path, message });
      }
      for (const key of MEASUREMENT_KEYS) {
        const emptyMessage = requiredKeys.includes(key) ? 'Needed for this piece' : undefined;
        checkText(['values', key], values[key].text, emptyMessage);
      }
      customValues.forEach(({ value }, index) =>
        checkText(['customValues', index, 'value'], value.text, 'Enter a number, or remove it'),
      );
    })
    .transform(parseFormValues);
}
