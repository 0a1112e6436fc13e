import type { Checkout } from '@toile/contract';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProjectRowLayout } from './project-row-layout';
import { useApiMutation } from '../../api/use-api-mutation';
import { formatAmount } from '../../features/formatting/numbers';
import { useWriteGuard } from '../../features/forms/use-write-guard';
import { useAppNavigation } from '../../features/navigation/screen-params';
import { Column, Icon, IconButton, Row, StatusChip, Text, Touchable, spacing } from '../../ui';

interface CheckoutRowProps {
  checkout: Checkout;
}

function CheckoutHeading({ checkout }: CheckoutRowProps): ReactElement {
  const isDeclined = checkout.status === 'declined';
  return (
    <Column>
      <Text variant="bodyStrong" numberOfLines={2} style={isDeclined && styles.dismissibleName}>
        {checkout.product.name}
      </Text>
      <Text variant="caption" color="textSecondary">
        {`${checkout.store.name} · ${formatAmount(checkout.amountMinor, checkout.currency)}`}
      </Text>
      <Text variant="caption" color="textSecondary">
        {isDeclined ? "You haven't been charged" : 'No need to pay again'}
      </Text>
    </Column>
  );
}

function DeclinedRow({ checkout }: CheckoutRowProps): ReactElement {
  const navigation = useAppNavigation();
  const { showError } = useWriteGuard();
  const dismissCheckout = useApiMutation('dismissCheckout', {
    invalidatedRoutes: ['listCheckouts'],
    onError: showError,
  });
  return (
    <View>
      <Touchable
        onPress={() => navigation.navigate('ProductDetail', { productId: checkout.productId })}
      >
        <ProjectRowLayout
          image={checkout.product.image}
          footer={
            <Row gap="xs" justify="space-between" isWrapping>
              <StatusChip label="Payment was declined" tone="danger" />
              <Row>
                <Text variant="captionStrong">Order again</Text>
                <Icon source={ChevronRight} size={14} />
              </Row>
            </Row>
          }
        >
          <CheckoutHeading checkout={checkout} />
        </ProjectRowLayout>
      </Touchable>
      <IconButton
        icon={X}
        label="Dismiss"
        color="textSecondary"
        requiresConnection
        isDisabled={dismissCheckout.isPending}
        onPress={() => dismissCheckout.mutate({ params: { id: checkout.id } })}
        style={styles.dismissButton}
      />
    </View>
  );
}

/** A payment that has no result yet, or that was declined after the customer left the checkout. */
export function CheckoutRow({ checkout }: CheckoutRowProps): ReactElement {
  if (checkout.status === 'declined') return <DeclinedRow key={checkout.id} checkout={checkout} />;
  return (
    <ProjectRowLayout
      image={checkout.product.image}
      footer={
        <Row>
          <StatusChip label="Confirming payment" tone="warning" />
        </Row>
      }
    >
      <CheckoutHeading checkout={checkout} />
    </ProjectRowLayout>
  );
}

const styles = StyleSheet.create({
  dismissibleName: { marginRight: spacing.xl },
  dismissButton: { position: 'absolute', top: 0, right: spacing.xs },
});
