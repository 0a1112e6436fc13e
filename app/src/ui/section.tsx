import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from './layout';
import { Text } from './text';
import type { spacing } from './theme';

interface SectionProps {
  title: string;
  /** A control at the end of the title's line. */
  action?: ReactNode;
  gap?: keyof typeof spacing;
  children: ReactNode;
}

/** Content under an overline heading. */
export function Section({ title, action, gap = 'sm', children }: SectionProps): ReactElement {
  return (
    <Column gap={gap}>
      <Row gap="md" justify="space-between">
        <Text role="heading" variant="overline" color="textSecondary" style={styles.title}>
          {title}
        </Text>
        {action}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ title: { flexShrink: 1 } });
