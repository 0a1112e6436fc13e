import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './text';
import { type ColorName, sizes, spacing } from './theme';
import { Touchable } from './touchable';

interface ExpandableTextProps {
  text: string;
  collapsedLineCount: number;
  color?: ColorName;
}

/** A paragraph that shows `collapsedLineCount` lines, and "Read more" if it has more. */
export function ExpandableText({
  text,
  collapsedLineCount,
  color,
}: ExpandableTextProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const [visibleHeight, setVisibleHeight] = useState(Infinity);
  const [fullHeight, setFullHeight] = useState(0);
  // The two heights of an untruncated text can differ by pixel rounding.
  const isTruncated = fullHeight > visibleHeight + 1;

  return (
    <View>
      <View style={styles.paragraph}>
        {/* `onTextLayout` omits truncated lines on iOS, so an invisible copy is measured. */}
        <Text
          aria-hidden
          onLayout={({ nativeEvent }) => setFullHeight(nativeEvent.layout.height)}
          style={styles.invisibleCopy}
        >
          {text}
        </Text>
        <Text
          // Android scrolls a selectable text instead of truncating it.
          selectable={!isTruncated}
          color={color}
          numberOfLines={isExpanded ? undefined : collapsedLineCount}
          onLayout={({ nativeEvent }) => setVisibleHeight(nativeEvent.layout.height)}
        >
          {text}
        </Text>
      </View>
      {(isTruncated || isExpanded) && (
        <Touchable
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        >
          <Text variant="captionStrong" style={styles.toggleLabel}>
            {isExpanded ? 'Show less' : 'Read more'}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  paragraph: { overflow: 'hidden' },
  invisibleCopy: { position: 'absolute', left: 0, right: 0, opacity: 0, pointerEvents: 'none' },
  toggle: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    // The padding offsets the margin once a large font makes the label taller than `minHeight`.
    paddingVertical: spacing.md,
    marginVertical: -spacing.sm,
  },
  toggleLabel: { textDecorationLine: 'underline' },
});
