import { type Client, type ClientFields, LIMITS, clientFieldsSchema } from '@toile/contract';
import type { ReactElement } from 'react';
import type { Control, UseFormReturn } from 'react-hook-form';

import { FormTextField } from '../../features/forms/form-text-field';
import { useAppForm } from '../../features/forms/use-app-form';

export function useClientForm(client?: Client): UseFormReturn<ClientFields> {
  const { name = '', phone = '', notes = '' } = client ?? {};
  return useAppForm({
    schema: clientFieldsSchema,
    defaultValues: { name, phone, notes },
    messages: { name: 'Enter a name', phone: 'Enter a number, like +1 917 555 0123' },
  });
}

/** Autofill is off because it would offer the designer's own name and number. */
export function ClientFormFields({ control }: { control: Control<ClientFields> }): ReactElement {
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        lengthLimit={LIMITS.clientNameLength}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
      />
      <FormTextField
        control={control}
        name="phone"
        label="Phone"
        isOptional
        inputMode="tel"
        autoComplete="off"
        enterKeyHint="next"
      />
      <FormTextField
        control={control}
        name="notes"
        label="Notes"
        isOptional
        placeholder="Posture, preferences, occasions"
        hint="Only you can see these."
        lengthLimit={LIMITS.clientNotesLength}
        multiline
      />
    </>
  );
}
