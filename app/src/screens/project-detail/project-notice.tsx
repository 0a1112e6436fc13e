import { CONFIRMATION_PERIOD_DAYS, type Canceller, type Order } from '@toile/contract';
import Archive from 'lucide-react-native/icons/archive';
import Clock from 'lucide-react-native/icons/clock';
import Package from 'lucide-react-native/icons/package';
import Ruler from 'lucide-react-native/icons/ruler';
import Star from 'lucide-react-native/icons/star';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';

import { type ProjectProps, getOtherPartyName } from './project-props';
import { formatLongDate, formatShortDate, formatTime } from '../../features/formatting/dates';
import { formatAmount } from '../../features/formatting/numbers';
import { useAppNavigation } from '../../features/navigation/screen-params';
import {
  canCorrectMeasurements,
  findOpenReport,
  isOrderActive,
} from '../../features/orders/order-state';
import { Button, Notice } from '../../ui';

function describeCanceller(canceller: Canceller, project: ProjectProps): string {
  if (canceller === 'timeout') return `Not confirmed within ${CONFIRMATION_PERIOD_DAYS} days`;
  if (canceller === 'support') return 'Cancelled by Toile support';
  return `Cancelled by ${canceller === project.role ? 'you' : getOtherPartyName(project)}`;
}

function describeRefund({ order, role }: ProjectProps): string {
  const amount = formatAmount(order.amountMinor, order.currency);
  const customerName = order.hasDeletedParty ? 'the customer' : order.customer.displayName;
  const recipient = role === 'customer' ? 'your card' : customerName;
  return order.refundStatus === 'refunded'
    ? `${amount} was refunded to ${recipient}.`
    : `A refund of ${amount} to ${recipient} is pending.`;
}

/** For an order that has shipped or is overdue. */
function DeliveryNotice({ order }: { order: Order }): ReactElement {
  const navigation = useAppNavigation();
  const text =
    order.status === 'shipped'
      ? {
          icon: Package,
          title: 'Has it arrived?',
          description: 'Try it on, then confirm receipt. If something is wrong, report it first.',
        }
      : {
          icon: Clock,
          title: 'Running late',
          description: `Ask ${order.store.name} for a new date, or report it.`,
        };
  return (
    <Notice tone="neutral" {...text}>
      <Button
        label="Report a problem"
        variant="secondary"
        isSmall
        onPress={() => navigation.navigate('ProblemReportForm', { orderId: order.id })}
      />
    </Notice>
  );
}

function CustomerNotice({ order }: ProjectProps): ReactElement | null {
  const navigation = useAppNavigation();
  if (order.confirmationDeadline) {
    return (
      <Notice
        tone="neutral"
        icon={Clock}
        title={`Waiting for ${order.store.name}`}
        description={`If they don't confirm by ${formatLongDate(order.confirmationDeadline)}, you get a full refund.`}
      />
    );
  }
  if (!order.isReviewInvited || findOpenReport(order)) return null;
  return (
    <Notice
      tone="neutral"
      icon={Star}
      title="How did it turn out?"
      description={`Your review helps others choose ${order.store.name}.`}
    >
      <Button
        label="Write review"
        isSmall
        onPress={() => navigation.navigate('ReviewForm', { storeId: order.storeId })}
      />
    </Notice>
  );
}

function DesignerNotice({ order }: ProjectProps): ReactElement {
  const deadline = order.confirmationDeadline;
  return (
    <>
      {deadline ? (
        <Notice
          tone="info"
          icon={Clock}
          title={`Confirm by ${formatShortDate(deadline)}, ${formatTime(deadline)}`}
          description="Otherwise it is cancelled and refunded."
        />
      ) : null}
      {canCorrectMeasurements(order) && order.replacedMeasurementSnapshots.length > 0 && (
        <Notice
          tone="accent"
          icon={Ruler}
          title={`${order.customer.displayName} corrected the measurements`}
          description="Check what changed, below, before you cut."
        />
      )}
    </>
  );
}

export function DeletedPartyNotice({ role }: Pick<ProjectProps, 'role'>): ReactElement {
  return (
    <Notice
      tone="neutral"
      icon={Archive}
      title={role === 'customer' ? 'This store has closed' : 'This customer has left Toile'}
      description="The project stays here for your records."
    />
  );
}

/** What the order's current status asks of the user, if anything. */
export function ProjectNotice(project: ProjectProps): ReactElement {
  const { order } = project;
  const { cancelledBy } = order;
  if (cancelledBy) {
    return (
      <Notice
        tone="neutral"
        icon={Undo2}
        title={describeCanceller(cancelledBy, project)}
        description={describeRefund(project)}
      />
    );
  }
  return project.role === 'customer' ? (
    <>
      <CustomerNotice {...project} />
      {order.canReportProblem && isOrderActive(order) && <DeliveryNotice order={order} />}
    </>
  ) : (
    <DesignerNotice {...project} />
  );
}
