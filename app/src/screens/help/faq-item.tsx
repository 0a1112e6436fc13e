import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { FaqEntry } from './faq-topics';
import { Column, Divider, Icon, Text, Touchable, sizes, spacing } from '../../ui';

export function FaqItem({ question, answer }: FaqEntry): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Column>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.row}
      >
        <Text variant={isExpanded ? 'bodyStrong' : 'body'} style={styles.question}>
          {question}
        </Text>
        <Icon source={isExpanded ? ChevronUp : ChevronDown} size={18} color="textSecondary" />
      </Touchable>
      {isExpanded && (
        <Text color="textSecondary" style={styles.answer}>
          {answer}
        </Text>
      )}
      <Divider />
    </Column>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingVertical: spacing.md,
  },
  question: { flex: 1 },
  answer: { paddingBottom: spacing.lg },
});
