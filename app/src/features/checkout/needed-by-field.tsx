import { type ProductDetail, calculateDueDate, countDaysBetween } from '@toile/contract';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';

import type { OrderForm } from './order-form';
import { Button, Column, Notice, Text } from '../../ui';
import { formatLongDate } from '../formatting/dates';
import { formatCount } from '../formatting/numbers';
import { DateField } from '../forms/date-field';
import { useAppNavigation } from '../navigation/screen-params';

interface NeededByFieldProps {
  control: OrderForm['control'];
  product: ProductDetail;
}

/** Zero or negative if the product is ready in time. */
function countLateDays({ leadDays }: ProductDetail, neededDate: string | null): number {
  return neededDate ? countDaysBetween(neededDate, calculateDueDate(new Date(), leadDays)) : 0;
}

/** For the sheet's footer, since the field's own warning can be scrolled out of view. */
export function MissedDateReminder({ control, product }: NeededByFieldProps): ReactElement | null {
  const neededDate = useWatch({ control, name: 'requestedDeliveryDate' });
  if (!neededDate || countLateDays(product, neededDate) <= 0) return null;
  return (
    <Text variant="captionStrong" color="warning" isCentered>
      {`May not be ready by ${formatLongDate(neededDate)}`}
    </Text>
  );
}

export function NeededByField({ control, product }: NeededByFieldProps): ReactElement {
  const navigation = useAppNavigation();
  const { field } = useController({ control, name: 'requestedDeliveryDate' });
  const readyDate = calculateDueDate(new Date(), product.leadDays);
  const lateDayCount = countLateDays(product, field.value);
  return (
    <Column gap="sm">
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
