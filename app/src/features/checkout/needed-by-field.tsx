import { type ProductDetail, calculateDueDate, countDaysBetween } from '@toile/contract';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import type { OrderForm } from './order-form';
import { Button, Column, Notice } from '../../ui';
import { formatLongDate } from '../formatting/dates';
import { formatCount } from '../formatting/numbers';
import { DateField } from '../forms/date-field';
import { useAppNavigation } from '../navigation/screen-params';

interface NeededByFieldProps {
  control: OrderForm['control'];
  product: ProductDetail;
}

export function NeededByField({ control, product }: NeededByFieldProps): ReactElement {
  const navigation = useAppNavigation();
  const { field } = useController({ control, name: 'requestedDeliveryDate' });
  const readyDate = calculateDueDate(new Date(), product.leadDays);
  const lateDayCount = field.value ? countDaysBetween(field.value, readyDate) : 0;
  return (
    <Column gap="xs">
      <DateField
        label="Needed by"
        isOptional
        value={field.value ?? undefined}
        suggestedDate={readyDate}
        onChange={(date) => field.onChange(date ?? null)}
      />
      {lateDayCount > 0 && (
        <Notice
          tone="warning"
          icon={CalendarClock}
          title="It may not be ready in time"
          description={`It would be ready about ${formatLongDate(readyDate)}, ${formatCount(lateDayCount, 'day')} after you need it. Ask before you pay.`}
        >
          <Button
            label="Ask the designer"
            variant="secondary"
            isSmall
            onPress={() => navigation.navigate('ChatThread', { storeId: product.storeId })}
          />
        </Notice>
      )}
    </Column>
  );
}
