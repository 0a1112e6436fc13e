import { LIMITS } from '@toile/contract';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { hasMeasurementText } from './measurement-form-values';
import type { SetEditor } from './use-set-editor';
import { FormTextField } from '../forms/form-text-field';
import { SubmitButton } from '../forms/submit-button';

export function SetNameField({ editor }: { editor: SetEditor }): ReactElement {
  return (
    <FormTextField
      control={editor.form.control}
      name="label"
      label="Set name"
      lengthLimit={LIMITS.measurementLabelLength}
      autoComplete="off"
      enterKeyHint="done"
    />
  );
}

export function SaveSetButton({ editor }: { editor: SetEditor }): ReactElement {
  const { form, isSaving, saveError, saveSet } = editor;
  const hasValues = useWatch({ control: form.control, compute: hasMeasurementText });
  return (
    <SubmitButton
      label="Save measurements"
      disabledReason={hasValues ? undefined : 'Enter at least one measurement to save.'}
      isPending={isSaving}
      error={saveError}
      onPress={form.handleSubmit(saveSet)}
    />
  );
}
