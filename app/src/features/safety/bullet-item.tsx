import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Row, Text } from '../../ui';

export function BulletItem({ text }: { text: string }): ReactElement {
  return (
    <Row gap="md" align="flex-start">
      <Text aria-hidden color="accent">
        •
      </Text>
      <Text style={styles.text}>{text}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
