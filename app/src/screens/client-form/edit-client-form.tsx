import type { Client } from '@toile/contract';
import type { ReactElement } from 'react';

import { ClientFormFields, useClientForm } from './client-form-fields';
import { useApiMutation } from '../../api/use-api-mutation';
import { FormBody } from '../../features/forms/form-body';
import { SubmitButton } from '../../features/forms/submit-button';
import { useCloseForm } from '../../features/forms/use-close-form';

export function EditClientForm({ client }: { client: Client }): ReactElement {
  const { control, formState, handleSubmit } = useClientForm(client);
  const closeForm = useCloseForm(formState.isDirty);
  const updateClient = useApiMutation('updateClient', {
    invalidatedRoutes: ['getClient', 'listClients'],
    onSuccess: closeForm,
  });

  return (
    <FormBody
      footer={
        <SubmitButton
          label="Save"
          isPending={updateClient.isPending}
          error={updateClient.error}
          onPress={handleSubmit((body) => updateClient.mutate({ params: { id: client.id }, body }))}
        />
      }
    >
      <ClientFormFields control={control} />
    </FormBody>
  );
}
