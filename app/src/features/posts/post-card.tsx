import type { Post } from '@toile/contract';
import { type ReactElement, memo } from 'react';
import { useWindowDimensions } from 'react-native';

import { Column, Row, Text } from '../../ui';
import { CATEGORY_LABELS } from '../categories/category-labels';
import { formatAge } from '../formatting/dates';
import { Avatar } from '../photos/avatar';
import { Photo } from '../photos/photo';

export const PostCard = memo(function PostCard({ post }: { post: Post }): ReactElement {
  const { width } = useWindowDimensions();
  return (
    <Column gap="sm">
      <Row gap="md" hasGutter>
        <Avatar name={post.store.name} imageUrl={post.store.bannerUrl} size={36} />
        <Column isFlexible>
          <Text variant="bodyStrong">{post.store.name}</Text>
          <Text variant="caption" color="textSecondary">
            {`${CATEGORY_LABELS[post.category]} · ${formatAge(post.createdAt)}`}
          </Text>
        </Column>
      </Row>
      <Photo image={post.images[0]} width={width} radius={0} />
      <Column hasGutter>
        <Text>{post.caption}</Text>
      </Column>
    </Column>
  );
});
