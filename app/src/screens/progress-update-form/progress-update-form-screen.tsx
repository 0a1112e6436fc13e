import { useQueryClient } from '@tanstack/react-query';
import { LIMITS, type Order, progressUpdateFieldsSchema } from '@toile/contract';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { useApiMutation } from '../../api/use-api-mutation';
import { FormBody } from '../../features/forms/form-body';
import { FormSkeleton } from '../../features/forms/form-skeleton';
import { FormTextField } from '../../features/forms/form-text-field';
import { SubmitButton } from '../../features/forms/submit-button';
import { useAppForm } from '../../features/forms/use-app-form';
import { useCloseForm } from '../../features/forms/use-close-form';
import { QueryView } from '../../features/loading/query-view';
import type { ScreenProps } from '../../features/navigation/screen-params';
import { ORDER_DEPENDENT_ROUTES, updateCachedOrder } from '../../features/orders/order-cache';
import { OrderHeading } from '../../features/orders/order-heading';
import { useOrderQuery } from '../../features/orders/use-order-query';
import { PhotoField } from '../../features/photos/photo-field';
import { usePhotoUploads } from '../../features/photos/use-photo-uploads';
import { Header, Screen } from '../../ui';

const noteSchema = z.object({ text: progressUpdateFieldsSchema.shape.text.unwrap() });

function ProgressUpdateForm({ order }: { order: Order }): ReactElement {
  const queryClient = useQueryClient();
  const { control, handleSubmit } = useAppForm({
    schema: noteSchema,
    defaultValues: { text: '' },
  });
  const uploads = usePhotoUploads({ purpose: 'order', maxCount: LIMITS.orderUpdateImageCount });
  const hasText = useWatch({ control, name: 'text', compute: (text) => text.trim() !== '' });
  const hasContent = hasText || uploads.isChanged;
  const closeForm = useCloseForm(hasContent);
  const addUpdate = useApiMutation('addProgressUpdate', {
    invalidatedRoutes: ORDER_DEPENDENT_ROUTES,
    onSuccess(updatedOrder) {
      updateCachedOrder(queryClient, updatedOrder);
      closeForm();
    },
  });

  return (
    <FormBody
      footer={
        <SubmitButton
          label="Add update"
          disabledReason={hasContent ? uploads.disabledReason : 'Add a note or a photo.'}
          isPending={addUpdate.isPending}
          error={addUpdate.error}
          onPress={handleSubmit(({ text }) =>
            addUpdate.mutate({
              params: { id: order.id },
              body: { text, imageUrls: uploads.imageUrls },
            }),
          )}
        />
      }
    >
      <OrderHeading
        product={order.product}
        description={`${order.customer.displayName} sees this on the timeline.`}
      />
      <FormTextField
        control={control}
        name="text"
        label="Note"
        placeholder="What you've done, and what comes next"
        lengthLimit={LIMITS.orderUpdateTextLength}
        multiline
      />
      <PhotoField label="Photos" uploads={uploads} />
    </FormBody>
  );
}

export function ProgressUpdateFormScreen({
  route,
}: ScreenProps<'ProgressUpdateForm'>): ReactElement {
  const orderQuery = useOrderQuery(route.params.orderId);
  return (
    <Screen>
      <Header title="Progress update" />
      <QueryView
        query={orderQuery}
        skeleton={<FormSkeleton />}
        itemName="project"
        hasBanner={false}
      >
        {(order) => <ProgressUpdateForm order={order} />}
      </QueryView>
    </Screen>
  );
}
