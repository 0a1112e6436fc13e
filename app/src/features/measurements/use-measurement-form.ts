import {
  MEASUREMENT_KEYS,
  type MeasurementKey,
  type MeasurementSnapshot,
  type MeasurementUnit,
  type MeasurementValues,
} from '@toile/contract';
import { useEffect, useEffectEvent, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import {
  type MeasurementFormValues,
  createFormValues,
  createMeasurementFormSchema,
  parseFormValues,
  switchFormUnit,
} from './measurement-form-values';
import { createMeasurementInput } from './measurement-input';
import { useAppForm } from '../forms/use-app-form';

/** Long enough that "9" on the way to "92" raises no warning. */
const TYPING_DEBOUNCE_MS = 900;

export type MeasurementForm = UseFormReturn<MeasurementFormValues, unknown, MeasurementSnapshot>;

/** A form without edits follows `initialSnapshot`, which may be cached data that is refreshed. */
export function useMeasurementForm(
  initialSnapshot: MeasurementSnapshot,
  requiredKeys: readonly MeasurementKey[] = [],
): MeasurementForm {
  const form = useAppForm({
    schema: createMeasurementFormSchema(requiredKeys),
    defaultValues: createFormValues(initialSnapshot),
    messages: { label: 'Give this set a name' },
  });
  const { isDirty } = form.formState;
  const resetUnlessEdited = useEffectEvent((snapshot: MeasurementSnapshot) => {
    if (!isDirty) form.reset(createFormValues(snapshot));
  });
  useEffect(() => resetUnlessEdited(initialSnapshot), [initialSnapshot]);
  return form;
}

export function changeUnit(form: MeasurementForm, unit: MeasurementUnit): void {
  if (unit === form.getValues('unit')) return;
  form.reset(switchFormUnit(form.getValues()), { keepDefaultValues: true });
}

/** Replaces the text of each measurement in `values`, which are in the form's unit. */
export function replaceValues(form: MeasurementForm, values: MeasurementValues): void {
  for (const key of MEASUREMENT_KEYS.filter((candidate) => candidate in values)) {
    const input = createMeasurementInput(values[key], form.getValues('unit'));
    form.setValue(`values.${key}`, input, { shouldDirty: true, shouldValidate: true });
  }
}

/** The form's valid values. Typing updates them after a pause, and any other change at once. */
export function useDebouncedSnapshot({
  getValues,
  subscribe,
}: MeasurementForm): MeasurementSnapshot {
  const [snapshot, setSnapshot] = useState(() => parseFormValues(getValues()));
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = subscribe({
      formState: { values: true },
      callback({ type }) {
        clearTimeout(timer);
        const delayMs = type === 'change' ? TYPING_DEBOUNCE_MS : 0;
        timer = setTimeout(() => setSnapshot(parseFormValues(getValues())), delayMs);
      },
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [getValues, subscribe]);
  return snapshot;
}
