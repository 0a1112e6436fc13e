import type { TicketStatus } from '@toile/contract';
import type { ReactElement } from 'react';

import { TICKET_STATUS_LABELS } from './ticket-text';
import { StatusChip, type Tone } from '../../ui';

const STATUS_TONES: Record<TicketStatus, Tone> = {
  open: 'warning',
  answered: 'success',
  closed: 'neutral',
};

export function TicketStatusChip({ status }: { status: TicketStatus }): ReactElement {
  return <StatusChip label={TICKET_STATUS_LABELS[status]} tone={STATUS_TONES[status]} />;
}
