import { type Order, getNextStatuses } from '@toile/contract';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { type ProjectProps, getOtherPartyName } from './project-props';
import { SubmitButton } from '../../features/forms/submit-button';
import { useWriteGuard } from '../../features/forms/use-write-guard';
import { useAppNavigation } from '../../features/navigation/screen-params';
import { findOpenReport, isOrderActive } from '../../features/orders/order-state';
import { useStatusChange } from '../../features/orders/use-status-change';
import { ActionBar, Button, Column, IconButton, Row, useDialogs } from '../../ui';

/** A longer chat label, counted at the text's scale, would wrap inside its button. */
const MAX_CHAT_LABEL_LENGTH = 28;

function ConfirmReceiptButton({ order }: { order: Order }): ReactElement {
  const { showError } = useWriteGuard();
  const { askConfirmation } = useDialogs();
  const statusChange = useStatusChange();
  const hasOpenReport = findOpenReport(order) !== undefined;
  const reportEffect = hasOpenReport ? ' and closes your problem report' : '';

  async function confirmReceipt(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: `Has your ${order.product.name} arrived?`,
      description: `Confirming releases your payment to ${order.store.name}${reportEffect}, so try it on first.`,
      confirmLabel: 'Yes, I have it',
      cancelLabel: 'Not yet',
    });
    if (!isConfirmed) return;
    await statusChange
      .mutateAsync({ params: { id: order.id }, body: { status: 'completed' } })
      .catch(showError);
  }

  return (
    <SubmitButton
      label="Confirm receipt"
      variant={hasOpenReport ? 'secondary' : 'primary'}
      isPending={statusChange.isPending}
      onPress={confirmReceipt}
    />
  );
}

interface ProjectActionBarProps extends ProjectProps {
  onChangeStatus: () => void;
}

/** Chat, which shrinks to an icon while the user can advance the order. */
export function ProjectActionBar({
  order,
  role,
  onChangeStatus,
}: ProjectActionBarProps): ReactElement {
  const navigation = useAppNavigation();
  const { fontScale } = useWindowDimensions();
  const isDesigner = role === 'designer';
  const canAdvance = isDesigner
    ? isOrderActive(order)
    : getNextStatuses(role, order.status).includes('completed');
  const chatLabel = `Chat with ${getOtherPartyName({ order, role })}`;

  function openChat(): void {
    const customerId = isDesigner ? order.customerId : undefined;
    navigation.navigate('ChatThread', { storeId: order.storeId, customerId });
  }

  return (
    <ActionBar>
      {canAdvance ? (
        <Row gap="md" align="flex-end">
          <IconButton
            icon={MessageCircle}
            label={chatLabel}
            variant="outlined"
            onPress={openChat}
          />
          <Column isFlexible>
            {isDesigner ? (
              <SubmitButton label="Update status" onPress={onChangeStatus} />
            ) : (
              <ConfirmReceiptButton order={order} />
            )}
          </Column>
        </Row>
      ) : (
        <Button
          label={chatLabel.length * fontScale > MAX_CHAT_LABEL_LENGTH ? 'Chat' : chatLabel}
          accessibilityLabel={chatLabel}
          icon={MessageCircle}
          variant="secondary"
          onPress={openChat}
        />
      )}
    </ActionBar>
  );
}
