import { PLATFORM_FEE_PERCENT, payoutAccountSchema } from '@toile/contract';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';

import { useApiMutation } from '../../api/use-api-mutation';
import { FormBody } from '../../features/forms/form-body';
import { SubmitButton } from '../../features/forms/submit-button';
import { useAppForm } from '../../features/forms/use-app-form';
import { useDiscardGuard } from '../../features/forms/use-discard-guard';
import { useArePaymentsAvailable } from '../../features/money/use-are-payments-available';
import type { ScreenProps } from '../../features/navigation/screen-params';
import { usePhotoUploads } from '../../features/photos/use-photo-uploads';
import { useCurrentUser, useSessionStore } from '../../features/session/session-context';
import { useSetCurrentUser } from '../../features/session/use-set-current-user';
import { PayoutAccountFields } from '../../features/store-form/payout-account-fields';
import { StoreDetailFields } from '../../features/store-form/store-detail-fields';
import { getSubmitError, showFieldError } from '../../features/store-form/store-field-errors';
import {
  EMPTY_PAYOUT_ACCOUNT,
  PAYOUT_ACCOUNT_MESSAGES,
  type StoreFormValues,
  storeDetailsSchema,
} from '../../features/store-form/store-form-schema';
import { Column, Divider, Header, Screen, Text, playSuccessHaptic } from '../../ui';

const schemaWithPayoutAccount = storeDetailsSchema.extend({
  payoutAccount: payoutAccountSchema.optional(),
});

export function StoreSetupScreen({ navigation }: ScreenProps<'StoreSetup'>): ReactElement {
  const user = useCurrentUser();
  const sessionStore = useSessionStore();
  const setCurrentUser = useSetCurrentUser();
  const arePaymentsAvailable = useArePaymentsAvailable();
  const bannerUploads = usePhotoUploads({ purpose: 'banner', maxCount: 1 });
  const form = useAppForm<StoreFormValues, StoreFormValues>({
    schema: arePaymentsAvailable ? schemaWithPayoutAccount : storeDetailsSchema,
    defaultValues: {
      name: '',
      bio: '',
      categories: [],
      // No default: a phone's locale is often not its owner's, and the choice becomes permanent.
      currency: '',
      deliveryArea: '',
      payoutAccount: EMPTY_PAYOUT_ACCOUNT,
    },
    messages: PAYOUT_ACCOUNT_MESSAGES,
  });
  const allowLeaving = useDiscardGuard(form.formState.isDirty || bannerUploads.isChanged);
  const createStore = useApiMutation('createStore', {
    invalidatedRoutes: ['getCurrentUser'],
    async onSuccess(store) {
      playSuccessHaptic();
      await setCurrentUser({ ...user, storeId: store.id });
      sessionStore.setMode('designer');
      allowLeaving();
      navigation.popToTop();
    },
    onError: (error) => showFieldError(error, form.setError),
  });

  return (
    <Screen>
      <Header />
      <FormBody
        footer={
          <SubmitButton
            label="Open store"
            disabledReason={bannerUploads.disabledReason}
            isPending={createStore.isPending}
            error={getSubmitError(createStore.error)}
            onPress={form.handleSubmit((values) =>
              createStore.mutate({ body: { ...values, bannerUrl: bannerUploads.imageUrls[0] } }),
            )}
          />
        }
      >
        <Column gap="xs">
          <Text role="heading" variant="display">
            Open your store
          </Text>
          <Text color="textSecondary">
            {`Opening is free, and Toile keeps ${PLATFORM_FEE_PERCENT}% of each sale. You can still shop as a customer.`}
          </Text>
        </Column>
        <StoreDetailFields
          control={form.control}
          bannerUploads={bannerUploads}
          isCurrencyLocked={false}
        />
        {arePaymentsAvailable && (
          <FormProvider {...form}>
            <Divider />
            <Column gap="xs">
              <Text role="heading" variant="title">
                Payout details
              </Text>
              <Text color="textSecondary">Where we send your earnings.</Text>
            </Column>
            <PayoutAccountFields />
          </FormProvider>
        )}
      </FormBody>
    </Screen>
  );
}
