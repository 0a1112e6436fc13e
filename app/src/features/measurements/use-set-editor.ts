import { type QueryClient, useQueryClient } from '@tanstack/react-query';
import type { MeasurementSet, MeasurementSnapshot } from '@toile/contract';
import { useState } from 'react';

import { MEASUREMENT_SET_ROUTES, cacheSavedSet } from './measurement-set-cache';
import { type MeasurementForm, useMeasurementForm } from './use-measurement-form';
import { listCachedItems } from '../../api/query-cache';
import { useApiMutation } from '../../api/use-api-mutation';
import { formatMonthAndYear } from '../formatting/dates';
import { DEVICE_LOCALE } from '../formatting/numbers';
import { useCloseForm } from '../forms/use-close-form';

function createEmptySnapshot(queryClient: QueryClient, clientId?: string): MeasurementSnapshot {
  const [existingSet] = listCachedItems(queryClient, ['listMeasurementSets']);
  return {
    label: `${clientId ? 'Fitting' : 'Me'}, ${formatMonthAndYear(new Date().toISOString())}`,
    unit: existingSet?.unit ?? (DEVICE_LOCALE.includes('-US') ? 'in' : 'cm'),
    values: {},
    customValues: [],
  };
}

export interface SetEditor {
  form: MeasurementForm;
  isSaving: boolean;
  saveError: Error | null;
  /** Goes back once the set is saved. */
  saveSet(snapshot: MeasurementSnapshot): void;
  /** Goes back without asking about edits. */
  closeForm(): void;
}

/** The state of a screen that edits `set`, or creates a set for the user or for `clientId`. */
export function useSetEditor(set: MeasurementSet | undefined, clientId?: string): SetEditor {
  const queryClient = useQueryClient();
  const [emptySnapshot] = useState(() => createEmptySnapshot(queryClient, clientId));
  const form = useMeasurementForm(set ?? emptySnapshot);
  const closeForm = useCloseForm(form.formState.isDirty);

  const mutationOptions = {
    invalidatedRoutes: MEASUREMENT_SET_ROUTES,
    onSuccess(savedSet: MeasurementSet): void {
      cacheSavedSet(queryClient, savedSet);
      closeForm();
    },
  };
  const createSet = useApiMutation('createMeasurementSet', mutationOptions);
  const updateSet = useApiMutation('updateMeasurementSet', mutationOptions);
  const { isPending, error } = set ? updateSet : createSet;

  function saveSet(snapshot: MeasurementSnapshot): void {
    if (set) updateSet.mutate({ params: { id: set.id }, body: snapshot });
    else createSet.mutate({ body: { ...snapshot, clientId } });
  }

  return { form, isSaving: isPending, saveError: error, saveSet, closeForm };
}
