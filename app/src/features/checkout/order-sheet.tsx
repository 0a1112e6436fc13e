import { useQueryClient } from '@tanstack/react-query';
import type { Card, CheckoutResult, OrderFields, ProductDetail } from '@toile/contract';
import { type ReactElement, useEffect, useState } from 'react';

import { CardSheet } from './card-sheet';
import { type OrderDetails, useOrderForm } from './order-form';
import { OrderFormSheet } from './order-form-sheet';
import { calculateTotalMinor } from './order-summary';
import { isOrderOutdated } from './payment-error-text';
import { RecoveredPaymentSheet } from './recovered-payment-sheet';
import { usePayment } from './use-payment';
import { usePaymentAttempt } from './use-payment-attempt';
import { useSetSelection } from './use-set-selection';
import { useApiMutation } from '../../api/use-api-mutation';
import { useApiQuery } from '../../api/use-api-query';
import { playSuccessHaptic } from '../../ui';
import { formatAmount } from '../formatting/numbers';
import { useDiscardGuard } from '../forms/use-discard-guard';
import { useAppNavigation } from '../navigation/screen-params';
import { usePushPrompt } from '../notifications/use-push-prompt';
import { updateCachedOrder } from '../orders/order-cache';
import { useCurrentUser } from '../session/session-context';
import { useSwitchMode } from '../session/use-switch-mode';

interface OrderSheetProps {
  product: ProductDetail;
  variantId: string | undefined;
  /** Dismissed once a new payment replaces it. */
  declinedCheckoutId: string | undefined;
  isOpen: boolean;
  onClose: () => void;
}

interface CheckoutProps extends OrderSheetProps {
  onResult: (result: CheckoutResult) => void;
}

/** The order sheet, then the card sheet. Closing either keeps what was typed. */
function Checkout({ product, variantId, isOpen, onClose, onResult }: CheckoutProps): ReactElement {
  const payment = usePayment(product.id);
  const { attempt, recoveredResult } = payment;
  const [restoredFields] = useState(attempt?.fields);
  const selection = useSetSelection(product, isOpen, restoredFields?.measurementSetId);
  const { selectedSet } = selection;
  const needsLength = product.requiredMeasurementKeys.includes('length');
  const form = useOrderForm(needsLength ? selectedSet : undefined, restoredFields);
  const allowLeaving = useDiscardGuard(form.formState.isDirty && !attempt);
  /** Set from the order sheet's Pay until the user returns to that sheet. */
  const [draft, setDraft] = useState<Omit<OrderFields, 'expectedAmountMinor'>>();

  const { getFieldState, setValue } = form;
  const addressQuery = useApiQuery('getLastAddress', {}, { enabled: isOpen });
  const lastAddress = restoredFields ? undefined : addressQuery.data?.address;
  useEffect(() => {
    if (lastAddress && !getFieldState('address').isDirty) setValue('address', lastAddress);
  }, [lastAddress, getFieldState, setValue]);

  const expectedAmountMinor = calculateTotalMinor(product, variantId);
  // A refetch of the product can remove the variant that the draft was made for.
  const isDraftCurrent = draft && draft.variantId === variantId && !isOrderOutdated(payment.error);
  const fields = isDraftCurrent ? { ...draft, expectedAmountMinor } : undefined;
  const isOrdering = isOpen && !recoveredResult;
  const isPaying = fields !== undefined || payment.isPending;

  function continueToCard(details: OrderDetails): void {
    if (!selectedSet) return;
    payment.clearError();
    setDraft({ ...details, productId: product.id, variantId, measurementSetId: selectedSet.id });
  }

  function closeCardSheet(): void {
    payment.clearError();
    setDraft(undefined);
  }

  function finishCheckout(result: CheckoutResult): void {
    allowLeaving();
    onResult(result);
  }

  function payByCard(card: Card): void {
    if (fields) payment.submitPayment({ fields, card }, finishCheckout);
  }

  function viewRecoveredResult(result: CheckoutResult): void {
    payment.eraseAttempt();
    finishCheckout(result);
  }

  function orderAgain(): void {
    payment.eraseAttempt();
    closeCardSheet();
  }

  return (
    <>
      <OrderFormSheet
        product={product}
        variantId={variantId}
        form={form}
        selection={selection}
        error={payment.error}
        isOpen={isOrdering && !isPaying}
        onContinue={continueToCard}
        onClose={onClose}
      />
      <CardSheet
        totalText={formatAmount(expectedAmountMinor, product.currency)}
        payment={payment}
        isOpen={isOrdering && isPaying}
        onPay={payByCard}
        onClose={closeCardSheet}
      />
      <RecoveredPaymentSheet
        product={product}
        result={isOpen ? recoveredResult : undefined}
        onView={viewRecoveredResult}
        onOrderAgain={orderAgain}
        onClose={onClose}
      />
    </>
  );
}

export function OrderSheet(props: OrderSheetProps): ReactElement | null {
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  const offerNotifications = usePushPrompt();
  const switchMode = useSwitchMode();
  const { mode } = useCurrentUser();
  const { isLoading } = usePaymentAttempt(props.product.id);
  // A new key discards the card and the form of a finished checkout.
  const [checkoutCount, setCheckoutCount] = useState(0);
  const dismissCheckout = useApiMutation('dismissCheckout', {
    invalidatedRoutes: ['listCheckouts'],
  });

  function showResult(result: CheckoutResult): void {
    props.onClose();
    setCheckoutCount((count) => count + 1);
    const { declinedCheckoutId } = props;
    if (declinedCheckoutId) dismissCheckout.mutate({ params: { id: declinedCheckoutId } });
    if (result.status === 'approved') {
      playSuccessHaptic();
      updateCachedOrder(queryClient, result.order);
      navigation.push('ProjectDetail', { orderId: result.order.id });
    } else {
      // Only customer mode has the Projects tab.
      if (mode !== 'customer') switchMode('customer');
      navigation.popTo('Tabs', { screen: 'Projects' });
    }
    void offerNotifications();
  }

  // The form takes its initial values from a stored attempt.
  if (isLoading) return null;
  return <Checkout key={checkoutCount} {...props} onResult={showResult} />;
}
