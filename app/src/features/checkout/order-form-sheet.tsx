import { LIMITS, type ProductDetail } from '@toile/contract';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { LengthField } from './length-field';
import { MissedDateReminder, NeededByField } from './needed-by-field';
import type { OrderDetails, OrderForm } from './order-form';
import { OrderSummary, calculateTotalMinor } from './order-summary';
import { describePaymentError } from './payment-error-text';
import { SetField } from './set-field';
import { type SetSelection, findMissingBodyKeys } from './use-set-selection';
import { Column, Divider, Row, Sheet, Text } from '../../ui';
import { formatAmount } from '../formatting/numbers';
import { FormTextField } from '../forms/form-text-field';
import { SubmitButton } from '../forms/submit-button';
import { useCurrentUser } from '../session/session-context';

function findDisabledReason(
  product: ProductDetail,
  userId: string,
  { query, selectedSet: set }: SetSelection,
): string | undefined {
  if (product.store.ownerId === userId) return "You can't order from your own store.";
  if (!query.data) return "Your measurements haven't loaded yet.";
  if (!set) return 'Add your measurements to order.';
  const isComplete = findMissingBodyKeys(product, set).length === 0;
  return isComplete ? undefined : 'Add the missing measurements to order.';
}

function describeDelivery({ store }: ProductDetail): string {
  const request = "Include the recipient's name and phone number.";
  return store.deliveryArea ? `${request} Delivery area: ${store.deliveryArea}.` : request;
}

interface OrderFormSheetProps {
  product: ProductDetail;
  variantId: string | undefined;
  form: OrderForm;
  selection: SetSelection;
  /** The failure of a payment that returned the user to this sheet. */
  error: Error | null;
  isOpen: boolean;
  onContinue: (details: OrderDetails) => void;
  onClose: () => void;
}

export function OrderFormSheet({
  product,
  variantId,
  form,
  selection,
  error,
  isOpen,
  onContinue,
  onClose,
}: OrderFormSheetProps): ReactElement {
  const { control, handleSubmit } = form;
  const { selectedSet } = selection;
  const userId = useCurrentUser().id;
  const totalText = formatAmount(calculateTotalMinor(product, variantId), product.currency);

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title="Your order"
      hasFooterDivider
      footer={
        <>
          <MissedDateReminder control={control} product={product} />
          <SubmitButton
            label={`Pay ${totalText}`}
            icon={Lock}
            disabledReason={findDisabledReason(product, userId, selection)}
            error={error}
            errorText={describePaymentError(error)}
            onPress={handleSubmit(onContinue)}
          />
        </>
      }
    >
      <OrderSummary product={product} variantId={variantId} />
      <SetField product={product} selection={selection} />
      {selectedSet && product.requiredMeasurementKeys.includes('length') && (
        <LengthField control={control} set={selectedSet} category={product.category} />
      )}
      <FormTextField
        control={control}
        name="address"
        label="Delivery address"
        placeholder="Name, phone and address"
        hint={describeDelivery(product)}
        autoComplete="street-address"
        autoCapitalize="words"
        autoCorrect={false}
        multiline
      />
      <NeededByField control={control} product={product} />
      <FormTextField
        control={control}
        name="notes"
        label="Notes for the designer"
        isOptional
        placeholder="The occasion, or how you like it to fit"
        lengthLimit={LIMITS.orderNotesLength}
        multiline
      />
      <Divider />
      <Column>
        <Row gap="md" justify="space-between" isWrapping>
          <Text variant="headline">Total</Text>
          <Text variant="headline" isTabular>
            {totalText}
          </Text>
        </Row>
        <Text variant="caption" color="textSecondary">
          Cancel for a full refund until the designer confirms.
        </Text>
      </Column>
    </Sheet>
  );
}
