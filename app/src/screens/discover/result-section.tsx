import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, COMPACT_MAX_FONT_SCALE, Column, Row, Text, sizes, spacing } from '../../ui';

interface ResultSectionProps<Item> {
  title: string;
  items: Item[];
  /** The number of items displayed until the user expands the section. */
  previewCount: number;
  renderItems: (items: Item[]) => ReactElement;
}

export function ResultSection<Item>({
  title,
  items,
  previewCount,
  renderItems,
}: ResultSectionProps<Item>): ReactElement | null {
  const [isExpanded, setIsExpanded] = useState(false);
  if (items.length === 0) return null;

  const toggleLabel = isExpanded ? 'Show fewer' : 'Show more';
  return (
    <Column style={styles.section}>
      <Row hasGutter isWrapping justify="space-between" style={styles.heading}>
        <Text role="heading" variant="subtitle" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {title}
        </Text>
        {items.length > previewCount && (
          <Button
            label={toggleLabel}
            accessibilityLabel={`${toggleLabel} ${title.toLowerCase()}`}
            variant="plain"
            isSmall
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </Row>
      {renderItems(isExpanded ? items : items.slice(0, previewCount))}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { paddingBottom: spacing.lg },
  // Each result has its own top padding, which would double the space under the touch target.
  heading: { columnGap: spacing.md, minHeight: sizes.touchTarget, marginBottom: -spacing.sm },
});
