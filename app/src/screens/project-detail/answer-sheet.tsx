import {
  LIMITS,
  type Order,
  type ProblemReport,
  problemResponseFieldsSchema,
} from '@toile/contract';
import type { ReactElement } from 'react';

import { useApiMutation } from '../../api/use-api-mutation';
import { FormTextField } from '../../features/forms/form-text-field';
import { SubmitButton } from '../../features/forms/submit-button';
import { useAppForm } from '../../features/forms/use-app-form';
import { useDiscardGuard } from '../../features/forms/use-discard-guard';
import { ORDER_DEPENDENT_ROUTES } from '../../features/orders/order-cache';
import { Sheet, playSuccessHaptic } from '../../ui';

interface AnswerSheetProps {
  order: Order;
  report: ProblemReport;
  isOpen: boolean;
  onClose: () => void;
}

/** Keeps its draft while closed, and asks before the screen discards it. */
export function AnswerSheet({ order, report, isOpen, onClose }: AnswerSheetProps): ReactElement {
  const { control, formState, handleSubmit, reset } = useAppForm({
    schema: problemResponseFieldsSchema,
    defaultValues: { text: report.response?.text ?? '' },
    messages: { text: 'Say what you will do' },
  });
  useDiscardGuard(formState.isDirty);
  const answerReport = useApiMutation('answerProblemReport', {
    invalidatedRoutes: ORDER_DEPENDENT_ROUTES,
    onSuccess(_report, { body }) {
      playSuccessHaptic();
      reset(body);
      onClose();
    },
  });
  const params = { id: order.id, reportId: report.id };

  return (
    <Sheet
      isOpen={isOpen}
      onClose={() => !answerReport.isPending && onClose()}
      title="Your answer"
      footer={
        <SubmitButton
          label="Send answer"
          isPending={answerReport.isPending}
          error={answerReport.error}
          onPress={handleSubmit((body) => answerReport.mutate({ params, body }))}
        />
      }
    >
      <FormTextField
        control={control}
        name="text"
        label="What you will do"
        hint="For example an alteration or a remake, and by when."
        lengthLimit={LIMITS.problemReportTextLength}
        multiline
      />
    </Sheet>
  );
}
