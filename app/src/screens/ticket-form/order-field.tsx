import Scissors from 'lucide-react-native/icons/scissors';
import { type ReactElement, useState } from 'react';

import { OrderPicker, describeOrder } from './order-picker';
import { useOrderQuery } from '../../features/orders/use-order-query';
import { useCurrentUser } from '../../features/session/session-context';
import { Button, SelectField, Sheet } from '../../ui';

const FIELD_PROPS = {
  label: 'Project',
  isOptional: true,
  placeholder: 'Choose a project',
  icon: Scissors,
};

interface SelectedOrderFieldProps {
  orderId: string;
  onPress: () => void;
}

function SelectedOrderField({ orderId, onPress }: SelectedOrderFieldProps): ReactElement {
  const userId = useCurrentUser().id;
  const order = useOrderQuery(orderId).data;
  return (
    <SelectField
      {...FIELD_PROPS}
      value={order?.product.name ?? 'Your project'}
      detail={order && describeOrder(order, userId)}
      onPress={onPress}
    />
  );
}

interface OrderFieldProps {
  orderId: string | null;
  onChange: (orderId: string | null) => void;
}

/** The optional order that a ticket is about. */
export function OrderField({ orderId, onChange }: OrderFieldProps): ReactElement {
  const [isPicking, setIsPicking] = useState(false);

  function finishPicking(pickedOrderId: string | null): void {
    setIsPicking(false);
    onChange(pickedOrderId);
  }

  return (
    <>
      {orderId === null ? (
        <SelectField {...FIELD_PROPS} value={undefined} onPress={() => setIsPicking(true)} />
      ) : (
        <SelectedOrderField orderId={orderId} onPress={() => setIsPicking(true)} />
      )}
      <Sheet
        isOpen={isPicking}
        onClose={() => setIsPicking(false)}
        title="Which project?"
        isFullHeight
        footer={
          <Button
            label="Not about a project"
            variant="secondary"
            onPress={() => finishPicking(null)}
          />
        }
      >
        <OrderPicker selectedOrderId={orderId} onPick={finishPicking} />
      </Sheet>
    </>
  );
}
