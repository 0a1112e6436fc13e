import type { Image } from '@toile/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Row, Text } from '../../ui';
import { Photo } from '../photos/photo';

interface OrderHeadingProps {
  product: { name: string; image: Image | undefined };
  description: string;
}

/** Names the ordered product that a form or a sheet is about. */
export function OrderHeading({ product, description }: OrderHeadingProps): ReactElement {
  return (
    <Row gap="md">
      <View style={styles.photo}>
        <Photo image={product.image} width={48} />
      </View>
      <Column isFlexible>
        <Text variant="bodyStrong">{product.name}</Text>
        <Text variant="caption" color="textSecondary">
          {description}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ photo: { alignSelf: 'flex-start' } });
