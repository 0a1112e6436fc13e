import {
  LIMITS,
  type ReportReason,
  contentReportFieldsSchema,
  reportReasonSchema,
} from '@toile/contract';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';

import { useApiMutation } from '../../api/use-api-mutation';
import { FormBody } from '../../features/forms/form-body';
import { FormTextField } from '../../features/forms/form-text-field';
import { SubmitButton } from '../../features/forms/submit-button';
import { useAppForm } from '../../features/forms/use-app-form';
import { useCloseForm } from '../../features/forms/use-close-form';
import type { ScreenProps } from '../../features/navigation/screen-params';
import { REPORTED_KIND_NAMES } from '../../features/safety/reported-kind-names';
import { Column, Field, Header, OptionCard, Screen, useToast } from '../../ui';

const REASON_TEXTS: Record<ReportReason, { title: string; description?: string }> = {
  spam: { title: 'Spam', description: 'Repeated or unwanted promotion' },
  scam: { title: 'Scam or fraud', description: 'Misleading, or asks to be paid outside Toile' },
  copied: { title: 'Copied work', description: "Uses someone else's design or photos" },
  offensive: { title: 'Offensive content', description: 'Hateful, harassing or explicit' },
  other: { title: 'Something else' },
};

export function ContentReportScreen({ route }: ScreenProps<'ContentReport'>): ReactElement {
  const { kind, targetId } = route.params;
  const kindName = REPORTED_KIND_NAMES[kind];
  const showToast = useToast();
  const { control, formState, handleSubmit } = useAppForm({
    schema: contentReportFieldsSchema,
    defaultValues: { kind, targetId, details: '' },
    messages: { reason: 'Choose a reason' },
  });
  const closeForm = useCloseForm(formState.dirtyFields.details === true);
  const reportContent = useApiMutation('reportContent', {
    invalidatedRoutes: ['listTickets'],
    onSuccess() {
      closeForm();
      showToast({ message: 'Report sent. Follow it in My tickets.' });
    },
  });

  return (
    <Screen>
      <Header title={`Report ${kindName}`} />
      <FormBody
        footer={
          <SubmitButton
            label="Send report"
            // The field's own error is under five cards, out of view on a small phone.
            disabledReason={formState.errors.reason && 'Choose a reason to continue.'}
            isPending={reportContent.isPending}
            error={reportContent.error}
            onPress={handleSubmit((body) => reportContent.mutate({ body }))}
          />
        }
      >
        <Controller
          control={control}
          name="reason"
          render={({ field, fieldState }) => (
            <Field
              ref={field.ref}
              label={`What's wrong with this ${kindName}?`}
              error={fieldState.error?.message}
            >
              <Column role="radiogroup" gap="sm">
                {reportReasonSchema.options.map((reason) => (
                  <OptionCard
                    key={reason}
                    {...REASON_TEXTS[reason]}
                    isSelected={field.value === reason}
                    onPress={() => field.onChange(reason)}
                  />
                ))}
              </Column>
            </Field>
          )}
        />
        <FormTextField
          control={control}
          name="details"
          label="Details"
          isOptional
          hint="Only our support team sees your report."
          lengthLimit={LIMITS.problemReportTextLength}
          multiline
        />
      </FormBody>
    </Screen>
  );
}
