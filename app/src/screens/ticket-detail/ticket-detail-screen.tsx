import { useQueryClient } from '@tanstack/react-query';
import type { Ticket } from '@toile/contract';
import Archive from 'lucide-react-native/icons/archive';
import Clock from 'lucide-react-native/icons/clock';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import MailPlus from 'lucide-react-native/icons/mail-plus';
import Scissors from 'lucide-react-native/icons/scissors';
import type { ReactElement } from 'react';

import { useMarkTicketSeen } from './use-mark-ticket-seen';
import { listCachedItems } from '../../api/query-cache';
import { useApiQuery } from '../../api/use-api-query';
import { QueryView } from '../../features/loading/query-view';
import { ScreenScrollView } from '../../features/loading/screen-scroll-view';
import { TextSkeleton } from '../../features/loading/text-skeleton';
import { useRefreshControl } from '../../features/loading/use-refresh-control';
import { type ScreenProps, useAppNavigation } from '../../features/navigation/screen-params';
import { TicketStatusChip } from '../../features/tickets/ticket-status-chip';
import { describeTicket } from '../../features/tickets/ticket-text';
import { Card, Column, Header, Icon, MenuRow, Notice, Row, Screen, Section, Text } from '../../ui';

function SupportReply({ ticket }: { ticket: Ticket }): ReactElement {
  if (ticket.reply) {
    return (
      <Card gap="sm">
        <Row gap="sm">
          <Icon source={LifeBuoy} size={20} color="accent" />
          <Text role="heading" variant="bodyStrong">
            Toile support
          </Text>
        </Row>
        <Text selectable>{ticket.reply}</Text>
      </Card>
    );
  }
  if (ticket.status === 'closed') {
    return <Notice tone="neutral" icon={Archive} title="Closed without a reply" />;
  }
  return (
    <Notice
      tone="neutral"
      icon={Clock}
      title="Waiting for a reply"
      description="We have your ticket and will answer here."
    />
  );
}

function TicketLinks({ ticket: { orderId, status } }: { ticket: Ticket }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Column>
      {orderId !== null && (
        <MenuRow
          label="View project"
          icon={Scissors}
          onPress={() => navigation.navigate('ProjectDetail', { orderId })}
        />
      )}
      {status !== 'open' && (
        <MenuRow
          label="Still need help?"
          description="Submit another ticket"
          icon={MailPlus}
          onPress={() => navigation.navigate('TicketForm', { orderId: orderId ?? undefined })}
        />
      )}
    </Column>
  );
}

export function TicketDetailScreen({ route }: ScreenProps<'TicketDetail'>): ReactElement {
  const { ticketId } = route.params;
  const queryClient = useQueryClient();
  const ticketQuery = useApiQuery(
    'getTicket',
    { params: { id: ticketId } },
    {
      initialData: () =>
        listCachedItems(queryClient, ['listTickets']).find(({ id }) => id === ticketId),
      initialDataUpdatedAt: 0,
    },
  );
  const refreshControl = useRefreshControl(ticketQuery.refetch);
  useMarkTicketSeen(ticketQuery.data);

  return (
    <Screen>
      <Header title="Ticket" />
      <QueryView query={ticketQuery} itemName="ticket" skeleton={<TextSkeleton sectionCount={2} />}>
        {(ticket) => (
          <ScreenScrollView refreshControl={refreshControl}>
            <Column gap="sm">
              <Text role="heading" variant="title">
                {ticket.subject}
              </Text>
              <Row gap="md" isWrapping>
                <TicketStatusChip status={ticket.status} />
                <Text variant="caption" color="textSecondary">
                  {describeTicket(ticket)}
                </Text>
              </Row>
            </Column>
            <SupportReply ticket={ticket} />
            <Section title="You wrote">
              <Text selectable>{ticket.body}</Text>
            </Section>
            <TicketLinks ticket={ticket} />
          </ScreenScrollView>
        )}
      </QueryView>
    </Screen>
  );
}
