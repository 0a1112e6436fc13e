import { type ProductSummary, type Variant, calculateDueDate } from '@toile/contract';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useIsOnline } from '../../api/connectivity';
import { OFFLINE_TITLE } from '../../api/error-text';
import { formatShortDate } from '../../features/formatting/dates';
import { formatAmount } from '../../features/formatting/numbers';
import { useAppNavigation } from '../../features/navigation/screen-params';
import { useCurrentUser } from '../../features/session/session-context';
import { ActionBar, Button, Column, IconButton, Row, Text, spacing } from '../../ui';

interface ProductActionBarProps {
  product: ProductSummary;
  variant: Variant | undefined;
  /** Order was pressed before the product had loaded. */
  isOrderPending: boolean;
  onOrder: () => void;
}

export function ProductActionBar({
  product,
  variant,
  isOrderPending,
  onOrder,
}: ProductActionBarProps): ReactElement {
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const isOwnProduct = useCurrentUser().storeId === product.storeId;
  const readyDate = formatShortDate(calculateDueDate(new Date(), product.leadDays));
  const orderCaption = isOnline ? `Ready about ${readyDate}` : OFFLINE_TITLE;

  return (
    <ActionBar>
      <Row isWrapping style={styles.bar}>
        <Column style={styles.price}>
          <Text variant="headline" isTabular>
            {formatAmount(product.priceMinor + (variant?.extraPriceMinor ?? 0), product.currency)}
          </Text>
          <Text variant="caption" color="textSecondary">
            {isOwnProduct ? 'This is your product' : orderCaption}
          </Text>
        </Column>
        <Row gap="md" style={styles.buttons}>
          {isOwnProduct ? (
            <Button
              label="Edit"
              icon={Pencil}
              onPress={() => navigation.navigate('ProductForm', { productId: product.id })}
              style={styles.primaryButton}
            />
          ) : (
            <>
              <IconButton
                icon={MessageCircle}
                label="Chat"
                variant="outlined"
                onPress={() => navigation.navigate('ChatThread', { storeId: product.storeId })}
              />
              <Button
                label="Order"
                isDisabled={!isOnline}
                isPending={isOrderPending}
                onPress={onOrder}
                style={styles.primaryButton}
              />
            </>
          )}
        </Row>
      </Row>
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  // The buttons wrap under a price that leaves them too little room.
  bar: { columnGap: spacing.md, rowGap: spacing.sm },
  price: { flexGrow: 1 },
  buttons: { flexGrow: 3 },
  primaryButton: { flexGrow: 1, paddingHorizontal: spacing.lg },
});
