import { LIMITS, ticketFieldsSchema } from '@toile/contract';
import type { ReactElement } from 'react';

import { useApiMutation } from '../../api/use-api-mutation';
import { FormBody } from '../../features/forms/form-body';
import { FormChoiceField } from '../../features/forms/form-choice-field';
import { FormTextField } from '../../features/forms/form-text-field';
import { SubmitButton } from '../../features/forms/submit-button';
import { useAppForm } from '../../features/forms/use-app-form';
import { useDiscardGuard } from '../../features/forms/use-discard-guard';
import type { ScreenProps } from '../../features/navigation/screen-params';
import { Header, Screen, playSuccessHaptic } from '../../ui';

const TYPE_OPTIONS = [
  { value: 'question', label: 'Question' },
  { value: 'complaint', label: 'Complaint' },
];

export function TicketFormScreen({ navigation, route }: ScreenProps<'TicketForm'>): ReactElement {
  const { control, formState, handleSubmit } = useAppForm({
    schema: ticketFieldsSchema,
    defaultValues: { type: 'question', subject: '', body: '', orderId: route.params.orderId },
    messages: { subject: 'Enter a subject', body: 'Tell us how we can help' },
  });
  const allowLeaving = useDiscardGuard(formState.isDirty);
  const createTicket = useApiMutation('createTicket', {
    invalidatedRoutes: ['listTickets'],
    onSuccess(ticket) {
      playSuccessHaptic();
      allowLeaving();
      navigation.replace('TicketDetail', { ticketId: ticket.id });
    },
  });

  return (
    <Screen>
      <Header title="New ticket" />
      <FormBody
        footer={
          <SubmitButton
            label="Submit"
            isPending={createTicket.isPending}
            error={createTicket.error}
            onPress={handleSubmit((body) => createTicket.mutate({ body }))}
          />
        }
      >
        <FormChoiceField control={control} name="type" label="Type" options={TYPE_OPTIONS} />
        <FormTextField
          control={control}
          name="subject"
          label="Subject"
          lengthLimit={LIMITS.ticketSubjectLength}
          enterKeyHint="next"
        />
        <FormTextField
          control={control}
          name="body"
          label="Message"
          lengthLimit={LIMITS.ticketBodyLength}
          multiline
        />
      </FormBody>
    </Screen>
  );
}
