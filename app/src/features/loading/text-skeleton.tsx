import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column, SkeletonBlock, spacing } from '../../ui';

/** The skeleton of a screen of headed paragraphs. */
export function TextSkeleton({ sectionCount }: { sectionCount: number }): ReactElement {
  return (
    <Column hasGutter gap="xxl" style={styles.content}>
      {Array.from({ length: sectionCount }, (_, index) => (
        <Column key={index} gap="md">
          <SkeletonBlock width="52%" height={22} />
          <SkeletonBlock />
          <SkeletonBlock width="94%" />
          <SkeletonBlock width="70%" />
        </Column>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: spacing.md } });
