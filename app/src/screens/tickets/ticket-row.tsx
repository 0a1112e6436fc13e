import type { Ticket } from '@toile/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useAppNavigation } from '../../features/navigation/screen-params';
import { TicketStatusChip } from '../../features/tickets/ticket-status-chip';
import { TICKET_STATUS_LABELS, describeTicket } from '../../features/tickets/ticket-text';
import { Column, Divider, Row, Text, Touchable, spacing } from '../../ui';

export function TicketRow({ ticket }: { ticket: Ticket }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Column hasGutter>
      <Touchable
        aria-label={`${ticket.subject}, ${TICKET_STATUS_LABELS[ticket.status]}`}
        accessibilityHint={describeTicket(ticket)}
        onPress={() => navigation.navigate('TicketDetail', { ticketId: ticket.id })}
        style={styles.row}
      >
        <Row gap="md" align="flex-start">
          <Column isFlexible>
            <Text variant="bodyStrong" numberOfLines={2}>
              {ticket.subject}
            </Text>
            <Text variant="caption" color="textSecondary">
              {describeTicket(ticket)}
            </Text>
          </Column>
          <TicketStatusChip status={ticket.status} />
        </Row>
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          <Text variant="captionStrong">{ticket.reply ? 'Support: ' : 'You: '}</Text>
          {ticket.reply || ticket.body}
        </Text>
      </Touchable>
      <Divider />
    </Column>
  );
}

const styles = StyleSheet.create({ row: { gap: spacing.sm, paddingVertical: spacing.lg } });
