import type { Store } from '@toile/contract';
import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactElement } from 'react';

import { useApiMutation } from '../../api/use-api-mutation';
import { CATALOGUE_ROUTES } from '../../features/catalogue/catalogue-routes';
import { FormBody } from '../../features/forms/form-body';
import { SubmitButton } from '../../features/forms/submit-button';
import { useAppForm } from '../../features/forms/use-app-form';
import { useCloseForm } from '../../features/forms/use-close-form';
import { useArePaymentsAvailable } from '../../features/money/use-are-payments-available';
import { useAppNavigation } from '../../features/navigation/screen-params';
import { usePhotoUploads } from '../../features/photos/use-photo-uploads';
import { StoreDetailFields } from '../../features/store-form/store-detail-fields';
import { getSubmitError, showFieldError } from '../../features/store-form/store-field-errors';
import {
  type StoreFormValues,
  storeDetailsSchema,
} from '../../features/store-form/store-form-schema';
import { MenuRow } from '../../ui';

export function StoreEditForm({ store }: { store: Store }): ReactElement {
  const { id, name, bio, categories, currency, deliveryArea, payoutAccountLast4 } = store;
  const navigation = useAppNavigation();
  const arePaymentsAvailable = useArePaymentsAvailable();
  const bannerUploads = usePhotoUploads({
    purpose: 'banner',
    maxCount: 1,
    initialUrls: store.bannerUrl ? [store.bannerUrl] : [],
  });
  const { control, formState, handleSubmit, setError } = useAppForm<
    StoreFormValues,
    StoreFormValues
  >({
    schema: storeDetailsSchema,
    defaultValues: { name, bio, categories, currency, deliveryArea },
  });
  const closeForm = useCloseForm(formState.isDirty || bannerUploads.isChanged);
  const updateStore = useApiMutation('updateStore', {
    invalidatedRoutes: ['getBalance', ...CATALOGUE_ROUTES],
    onSuccess: closeForm,
    onError: (error) => showFieldError(error, setError),
  });

  function saveStore(values: StoreFormValues): void {
    const bannerUrl = bannerUploads.imageUrls[0] ?? null;
    updateStore.mutate({ params: { id }, body: { ...values, bannerUrl } });
  }

  return (
    <FormBody
      footer={
        <SubmitButton
          label="Save"
          disabledReason={bannerUploads.disabledReason}
          isPending={updateStore.isPending}
          error={getSubmitError(updateStore.error)}
          onPress={handleSubmit(saveStore)}
        />
      }
    >
      <StoreDetailFields
        control={control}
        bannerUploads={bannerUploads}
        isCurrencyLocked={store.isCurrencyLocked === true}
      />
      {arePaymentsAvailable && (
        <MenuRow
          icon={Landmark}
          label="Payout details"
          description={
            payoutAccountLast4 ? `Account ending ${payoutAccountLast4}` : 'Not added yet'
          }
          onPress={() => navigation.navigate('PayoutAccountForm')}
        />
      )}
    </FormBody>
  );
}
