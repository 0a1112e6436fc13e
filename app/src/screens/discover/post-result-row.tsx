import type { Post } from '@toile/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { formatAge } from '../../features/formatting/dates';
import { Photo } from '../../features/photos/photo';
import { SaveButton } from '../../features/saves/save-button';
import { Column, Row, Text, Touchable, spacing } from '../../ui';

const PHOTO_WIDTH = 64;

interface PostResultRowProps {
  post: Post;
  onPress: () => void;
}

export function PostResultRow({ post, onPress }: PostResultRowProps): ReactElement {
  return (
    <Row style={styles.row}>
      <Touchable onPress={onPress} style={styles.post}>
        <Photo image={post.images[0]} width={PHOTO_WIDTH} />
        <Column isFlexible gap="xs">
          <Text numberOfLines={2}>{post.caption}</Text>
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {`${post.store.name} · ${formatAge(post.createdAt)}`}
          </Text>
        </Column>
      </Touchable>
      <SaveButton item={post} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: spacing.md, paddingLeft: spacing.gutter, paddingRight: spacing.sm },
  post: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
