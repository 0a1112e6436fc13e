import { payoutAccountSchema } from '@toile/contract';
import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { z } from 'zod';

import { useApiMutation } from '../../api/use-api-mutation';
import { useApiQuery } from '../../api/use-api-query';
import { FormBody } from '../../features/forms/form-body';
import { SubmitButton } from '../../features/forms/submit-button';
import { useAppForm } from '../../features/forms/use-app-form';
import { useCloseForm } from '../../features/forms/use-close-form';
import { useOwnStoreId } from '../../features/session/session-context';
import { PayoutAccountFields } from '../../features/store-form/payout-account-fields';
import {
  EMPTY_PAYOUT_ACCOUNT,
  PAYOUT_ACCOUNT_MESSAGES,
} from '../../features/store-form/store-form-schema';
import { Header, Notice, Screen, Text } from '../../ui';

const formSchema = z.object({ payoutAccount: payoutAccountSchema });

export function PayoutAccountFormScreen(): ReactElement {
  const params = { id: useOwnStoreId() };
  const currentLast4 = useApiQuery('getStore', { params }).data?.payoutAccountLast4;
  const form = useAppForm({
    schema: formSchema,
    defaultValues: { payoutAccount: EMPTY_PAYOUT_ACCOUNT },
    messages: PAYOUT_ACCOUNT_MESSAGES,
  });
  const closeForm = useCloseForm(form.formState.isDirty);
  const updateStore = useApiMutation('updateStore', {
    invalidatedRoutes: ['getStore', 'getBalance'],
    onSuccess: closeForm,
  });

  return (
    <Screen>
      <Header title="Payout details" />
      <FormBody
        footer={
          <SubmitButton
            label="Save"
            isPending={updateStore.isPending}
            error={updateStore.error}
            onPress={form.handleSubmit((body) => updateStore.mutate({ params, body }))}
          />
        }
      >
        {currentLast4 ? (
          <Notice
            tone="neutral"
            icon={Landmark}
            title={`Account ending ${currentLast4}`}
            description="New details replace this account."
          />
        ) : (
          <Text color="textSecondary">Tell us where to send your earnings.</Text>
        )}
        <FormProvider {...form}>
          <PayoutAccountFields />
        </FormProvider>
      </FormBody>
    </Screen>
  );
}
