import { LIMITS, type Order, type ProblemKind, problemReportFieldsSchema } from '@toile/contract';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';

import { useApiMutation } from '../../api/use-api-mutation';
import { FormBody } from '../../features/forms/form-body';
import { FormChoiceField } from '../../features/forms/form-choice-field';
import { FormSkeleton } from '../../features/forms/form-skeleton';
import { FormTextField } from '../../features/forms/form-text-field';
import { SubmitButton } from '../../features/forms/submit-button';
import { useAppForm } from '../../features/forms/use-app-form';
import { useCloseForm } from '../../features/forms/use-close-form';
import { QueryView } from '../../features/loading/query-view';
import type { ScreenProps } from '../../features/navigation/screen-params';
import { ORDER_DEPENDENT_ROUTES } from '../../features/orders/order-cache';
import { OrderHeading } from '../../features/orders/order-heading';
import { isAwaitingShipment } from '../../features/orders/order-state';
import { PROBLEM_KIND_LABELS } from '../../features/orders/order-text';
import { useOrderQuery } from '../../features/orders/use-order-query';
import { PhotoField } from '../../features/photos/photo-field';
import { usePhotoUploads } from '../../features/photos/use-photo-uploads';
import { Header, Notice, Screen, useToast } from '../../ui';

const reportFormSchema = problemReportFieldsSchema.omit({ imageUrls: true });

function listProblemKinds(order: Order): ProblemKind[] {
  if (isAwaitingShipment(order)) return ['overdue', 'other'];
  return order.receiptConfirmedAt ? ['fit', 'other'] : ['fit', 'not_received', 'other'];
}

function ProblemReportForm({ order }: { order: Order }): ReactElement {
  const showToast = useToast();
  const { control, formState, handleSubmit } = useAppForm({
    schema: reportFormSchema,
    defaultValues: { kind: undefined, text: '' },
    messages: { kind: 'Choose what went wrong', text: 'Describe the problem' },
  });
  const uploads = usePhotoUploads({ purpose: 'order', maxCount: LIMITS.orderUpdateImageCount });
  const closeForm = useCloseForm(formState.isDirty || uploads.isChanged);
  const openReport = useApiMutation('openProblemReport', {
    invalidatedRoutes: ORDER_DEPENDENT_ROUTES,
    onSuccess() {
      showToast({ message: `Report sent to ${order.store.name}` });
      closeForm();
    },
  });
  const kindOptions = listProblemKinds(order).map((kind) => ({
    value: kind,
    label: PROBLEM_KIND_LABELS[kind],
  }));

  return (
    <FormBody
      footer={
        <SubmitButton
          label="Send report"
          disabledReason={uploads.disabledReason}
          isPending={openReport.isPending}
          error={openReport.error}
          onPress={handleSubmit((fields) =>
            openReport.mutate({
              params: { id: order.id },
              body: { ...fields, imageUrls: uploads.imageUrls },
            }),
          )}
        />
      }
    >
      <OrderHeading product={order.product} description={order.store.name} />
      <FormChoiceField
        control={control}
        name="kind"
        label="What went wrong?"
        options={kindOptions}
      />
      <FormTextField
        control={control}
        name="text"
        label="Details"
        placeholder="What happened, and what you'd like"
        lengthLimit={LIMITS.problemReportTextLength}
        multiline
      />
      <PhotoField label="Photos" isOptional uploads={uploads} />
      <Notice
        tone="neutral"
        icon={ShieldCheck}
        title="The designer answers first"
        description="If you can't agree, Toile can step in. Payouts for this project pause while the report is open."
      />
    </FormBody>
  );
}

export function ProblemReportFormScreen({ route }: ScreenProps<'ProblemReportForm'>): ReactElement {
  const orderQuery = useOrderQuery(route.params.orderId);
  return (
    <Screen>
      <Header title="Report a problem" />
      <QueryView
        query={orderQuery}
        skeleton={<FormSkeleton />}
        itemName="project"
        hasBanner={false}
      >
        {(order) => <ProblemReportForm order={order} />}
      </QueryView>
    </Screen>
  );
}
