import { useQueryClient } from '@tanstack/react-query';
import { LIMITS, idSchema, ticketFieldsSchema } from '@toile/contract';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';

import { OrderField } from './order-field';
import { setCachedResponse } from '../../api/query-cache';
import { useApiMutation } from '../../api/use-api-mutation';
import { FormBody } from '../../features/forms/form-body';
import { FormChoiceField } from '../../features/forms/form-choice-field';
import { FormTextField } from '../../features/forms/form-text-field';
import { SubmitButton } from '../../features/forms/submit-button';
import { useAppForm } from '../../features/forms/use-app-form';
import { useDiscardGuard } from '../../features/forms/use-discard-guard';
import type { ScreenProps } from '../../features/navigation/screen-params';
import { TICKET_TYPE_LABELS } from '../../features/tickets/ticket-text';
import { Header, Screen, playSuccessHaptic } from '../../ui';

const TYPE_OPTIONS = Object.entries(TICKET_TYPE_LABELS).map(([value, label]) => ({ value, label }));

/** react-hook-form reads an undefined field as its default value, so "no order" is null. */
const ticketFormSchema = ticketFieldsSchema.extend({ orderId: idSchema.nullable() });

export function TicketFormScreen({ navigation, route }: ScreenProps<'TicketForm'>): ReactElement {
  const queryClient = useQueryClient();
  const { control, formState, handleSubmit } = useAppForm({
    schema: ticketFormSchema,
    defaultValues: {
      type: 'question',
      subject: '',
      body: '',
      orderId: route.params.orderId ?? null,
    },
    messages: { subject: 'Enter a subject', body: 'Tell us how we can help' },
  });
  const allowLeaving = useDiscardGuard(formState.isDirty);
  const createTicket = useApiMutation('createTicket', {
    invalidatedRoutes: ['listTickets'],
    onSuccess(ticket) {
      playSuccessHaptic();
      allowLeaving();
      setCachedResponse(queryClient, 'getTicket', { params: { id: ticket.id } }, ticket);
      if (navigation.isFocused()) navigation.replace('TicketDetail', { ticketId: ticket.id });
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
            onPress={handleSubmit(({ orderId, ...fields }) =>
              createTicket.mutate({ body: { ...fields, orderId: orderId ?? undefined } }),
            )}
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
        <Controller
          control={control}
          name="orderId"
          render={({ field }) => <OrderField orderId={field.value} onChange={field.onChange} />}
        />
      </FormBody>
    </Screen>
  );
}
