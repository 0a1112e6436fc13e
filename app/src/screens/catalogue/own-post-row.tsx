import type { Post } from '@toile/contract';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getPostTitle } from './post-title';
import { formatShortDate } from '../../features/formatting/dates';
import { formatCount } from '../../features/formatting/numbers';
import { Photo } from '../../features/photos/photo';
import {
  Column,
  IconButton,
  Row,
  StatusChip,
  Text,
  Touchable,
  createStyles,
  spacing,
} from '../../ui';

export const POST_PHOTO_WIDTH = 84;

interface OwnPostRowProps {
  post: Post;
  onEdit: (post: Post) => void;
  onShowMenu: (post: Post) => void;
}

export function OwnPostRow({ post, onEdit, onShowMenu }: OwnPostRowProps): ReactElement {
  const styles = useStyles();
  const title = getPostTitle(post);
  const productCount = post.productIds.length;
  // No-break spaces make the date wrap as a whole.
  const date = formatShortDate(post.createdAt).replaceAll(' ', '\u00A0');
  return (
    <Row style={styles.row}>
      <Touchable onPress={() => onEdit(post)} style={styles.link}>
        <Photo image={post.images[0]} width={POST_PHOTO_WIDTH} />
        <Column isFlexible gap="xs">
          <Text numberOfLines={2}>{title}</Text>
          {productCount === 0 ? (
            <Row gap="sm" isWrapping>
              <StatusChip label="Hidden" tone="warning" />
              <Text variant="caption" color="textSecondary">
                Needs a product
              </Text>
            </Row>
          ) : (
            <Text variant="caption" color="textSecondary">
              {`${formatCount(productCount, 'product')} · ${date}`}
            </Text>
          )}
        </Column>
      </Touchable>
      <IconButton icon={Ellipsis} label={`Options for ${title}`} onPress={() => onShowMenu(post)} />
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    marginHorizontal: spacing.gutter,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
  },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.lg,
  },
}));
