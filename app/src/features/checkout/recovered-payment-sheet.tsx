import type { CheckoutResult, ProductDetail } from '@toile/contract';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactElement, useState } from 'react';

import { Button, Notice, Sheet } from '../../ui';
import { formatLongDate } from '../formatting/dates';
import { formatAmount } from '../formatting/numbers';
import { OrderHeading } from '../orders/order-heading';

interface RecoveredPaymentSheetProps {
  product: ProductDetail;
  /** Undefined closes the sheet. */
  result: CheckoutResult | undefined;
  onView: (result: CheckoutResult) => void;
  onOrderAgain: () => void;
  onClose: () => void;
}

/** Shows the result of a payment whose response was lost, before the customer can pay again. */
export function RecoveredPaymentSheet({
  product,
  result,
  onView,
  onOrderAgain,
  onClose,
}: RecoveredPaymentSheetProps): ReactElement | null {
  // A closed sheet keeps its result while it animates out.
  const [displayedResult, setDisplayedResult] = useState(result);
  if (result && result !== displayedResult) setDisplayedResult(result);
  if (!displayedResult) return null;
  const order = displayedResult.status === 'approved' ? displayedResult.order : undefined;

  return (
    <Sheet
      isOpen={result !== undefined}
      onClose={onClose}
      title="Your order"
      footer={
        <>
          <Button
            label={order ? 'View project' : 'Open Projects'}
            onPress={() => onView(displayedResult)}
          />
          {order && <Button label="Order another" variant="secondary" onPress={onOrderAgain} />}
        </>
      }
    >
      <OrderHeading
        product={{ name: product.name, image: product.images[0] }}
        description={product.store.name}
      />
      {order ? (
        <Notice
          tone="success"
          icon={CircleCheck}
          title="Your payment went through"
          description={`You paid ${formatAmount(order.amountMinor, order.currency)} on ${formatLongDate(order.createdAt)}.`}
        />
      ) : (
        <Notice
          tone="warning"
          icon={Clock}
          title="Confirming payment"
          description="Your payment for this piece reached us. There's no need to pay again."
        />
      )}
    </Sheet>
  );
}
