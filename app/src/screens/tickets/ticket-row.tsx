import type { Ticket } from '@toile/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useAppNavigation } from '../../features/navigation/screen-params';
import { TicketStatusChip } from '../../features/tickets/ticket-status-chip';
import { TICKET_STATUS_LABELS, describeTicket } from '../../features/tickets/ticket-text';
import { Column, ListRow, Row, StatusChip, Text, spacing } from '../../ui';

const UNSEEN_REPLY_LABEL = 'New reply';

export function TicketRow({ ticket }: { ticket: Ticket }): ReactElement {
  const navigation = useAppNavigation();
  const { id, subject, body, status, reply, hasUnseenReply } = ticket;
  const statusLabel = hasUnseenReply ? UNSEEN_REPLY_LABEL : TICKET_STATUS_LABELS[status];
  return (
    <ListRow
      aria-label={`${subject}, ${statusLabel}`}
      accessibilityHint={describeTicket(ticket)}
      onPress={() => navigation.navigate('TicketDetail', { ticketId: id })}
    >
      <Column isFlexible gap="sm" style={styles.content}>
        <Column gap="xs">
          <Text variant="bodyStrong" numberOfLines={2}>
            {subject}
          </Text>
          <Text
            variant="caption"
            color={hasUnseenReply ? 'text' : 'textSecondary'}
            numberOfLines={2}
          >
            <Text variant="captionStrong">{reply ? 'Support: ' : 'You: '}</Text>
            {reply || body}
          </Text>
        </Column>
        <Row gap="sm" isWrapping>
          {hasUnseenReply ? (
            <StatusChip label={UNSEEN_REPLY_LABEL} tone="accent" />
          ) : (
            <TicketStatusChip status={status} />
          )}
          <Text variant="caption" color="textSecondary">
            {describeTicket(ticket)}
          </Text>
        </Row>
      </Column>
    </ListRow>
  );
}

const styles = StyleSheet.create({ content: { paddingVertical: spacing.xs } });
