import type { Checkout } from '@toile/contract';
import type { ReactElement } from 'react';

import { ProjectRowLayout } from './project-row-layout';
import { useApiMutation } from '../../api/use-api-mutation';
import { formatAmount } from '../../features/formatting/numbers';
import { useWriteGuard } from '../../features/forms/use-write-guard';
import { useAppNavigation } from '../../features/navigation/screen-params';
import { Button, Column, Row, StatusChip, Text } from '../../ui';

function DeclineActions({ checkout }: { checkout: Checkout }): ReactElement {
  const navigation = useAppNavigation();
  const { runIfOnline, showError } = useWriteGuard();
  const dismissCheckout = useApiMutation('dismissCheckout', {
    invalidatedRoutes: ['listCheckouts'],
    onError: showError,
  });
  return (
    <Row gap="lg" isWrapping>
      <Button
        label="Order again"
        variant="secondary"
        isSmall
        onPress={() => navigation.navigate('ProductDetail', { productId: checkout.productId })}
      />
      <Button
        label="Dismiss"
        variant="plain"
        isSmall
        isPending={dismissCheckout.isPending}
        onPress={() => runIfOnline(() => dismissCheckout.mutate({ params: { id: checkout.id } }))}
      />
    </Row>
  );
}

/** A payment that has no result yet, or that was declined after the customer left the checkout. */
export function CheckoutRow({ checkout }: { checkout: Checkout }): ReactElement {
  const { product, store, amountMinor, currency } = checkout;
  const isDeclined = checkout.status === 'declined';
  return (
    <ProjectRowLayout
      image={product.image}
      footer={isDeclined && <DeclineActions key={checkout.id} checkout={checkout} />}
    >
      <Column gap="xs" align="flex-start">
        <Column>
          <Text variant="bodyStrong" numberOfLines={2}>
            {product.name}
          </Text>
          <Text variant="caption" color="textSecondary">
            {`${store.name} · ${formatAmount(amountMinor, currency)}`}
          </Text>
        </Column>
        <StatusChip
          label={isDeclined ? 'Payment was declined' : 'Confirming payment'}
          tone={isDeclined ? 'danger' : 'warning'}
        />
        <Text variant="caption" color="textSecondary">
          {isDeclined ? "You haven't been charged." : "There's no need to pay again."}
        </Text>
      </Column>
    </ProjectRowLayout>
  );
}
