import { useQueryClient } from '@tanstack/react-query';
import Ruler from 'lucide-react-native/icons/ruler';
import { type ReactElement, useState } from 'react';

import { ClientFormFields, useClientForm } from './client-form-fields';
import { setCachedResponse } from '../../api/query-cache';
import { useApiMutation } from '../../api/use-api-mutation';
import { FormBody } from '../../features/forms/form-body';
import { SubmitButton } from '../../features/forms/submit-button';
import { useDiscardGuard } from '../../features/forms/use-discard-guard';
import { useAppNavigation } from '../../features/navigation/screen-params';
import { SwitchRow, playSuccessHaptic } from '../../ui';

export function NewClientForm(): ReactElement {
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  const [isMeasuringNext, setIsMeasuringNext] = useState(true);
  const { control, formState, handleSubmit } = useClientForm();
  const allowLeaving = useDiscardGuard(formState.isDirty);
  const createClient = useApiMutation('createClient', {
    invalidatedRoutes: ['listClients'],
    onSuccess(client) {
      playSuccessHaptic();
      setCachedResponse(queryClient, 'getClient', { params: { id: client.id } }, client);
      if (!navigation.isFocused()) return;
      allowLeaving();
      navigation.replace('ClientDetail', { clientId: client.id });
      if (isMeasuringNext) navigation.navigate('MeasurementForm', { clientId: client.id });
    },
  });

  return (
    <FormBody
      footer={
        <SubmitButton
          label={isMeasuringNext ? 'Save and measure' : 'Save'}
          isPending={createClient.isPending}
          error={createClient.error}
          onPress={handleSubmit((body) => createClient.mutate({ body }))}
        />
      }
    >
      <ClientFormFields control={control} />
      <SwitchRow
        icon={Ruler}
        label="Take measurements now"
        description="You can also add them later."
        isOn={isMeasuringNext}
        onChange={setIsMeasuringNext}
      />
    </FormBody>
  );
}
