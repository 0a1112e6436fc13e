import type { Order } from '@toile/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Row, Text, createStyles, radii } from '../../ui';

/** The product's name in a list row, with a dot while the order has an unseen change. */
export function OrderTitle({ order }: { order: Order }): ReactElement {
  const styles = useStyles();
  return (
    <Row style={styles.title}>
      {order.isUnseen && <View role="img" aria-label="Updated" style={styles.unseenMark} />}
      <Text variant="bodyStrong" numberOfLines={2} style={styles.name}>
        {order.product.name}
      </Text>
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  title: { gap: 6 },
  name: { flexShrink: 1 },
  unseenMark: { width: 8, height: 8, borderRadius: radii.pill, backgroundColor: colors.accent },
}));
