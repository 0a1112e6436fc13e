import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { PageItem } from '../../api/query-cache';
import { usePagedQuery } from '../../api/use-paged-query';
import { PagedList } from '../../features/loading/paged-list';
import { Avatar } from '../../features/photos/avatar';
import { useBlocking } from '../../features/safety/use-blocking';
import {
  Button,
  Column,
  Divider,
  Header,
  Row,
  Screen,
  SkeletonRows,
  Text,
  spacing,
  useMinWidthStyle,
} from '../../ui';

const MIN_IDENTITY_WIDTH = 160;

interface BlockedUserRowProps {
  user: PageItem<'listBlockedUsers'>;
  onUnblock: (userId: string, name: string) => void;
}

function BlockedUserRow({ user, onUnblock }: BlockedUserRowProps): ReactElement {
  const name = user.storeName ?? user.displayName;
  const identityStyle = useMinWidthStyle(MIN_IDENTITY_WIDTH);
  return (
    <Column hasGutter>
      <Row gap="md" isWrapping style={styles.row}>
        <Row gap="md" style={identityStyle}>
          <Avatar name={name} imageUrl={user.avatarUrl} size={48} />
          <Column isFlexible>
            <Text variant="bodyStrong" numberOfLines={2}>
              {name}
            </Text>
            {user.storeName !== null && (
              <Text variant="caption" color="textSecondary" numberOfLines={1}>
                {user.displayName}
              </Text>
            )}
          </Column>
        </Row>
        <Button
          label="Unblock"
          accessibilityLabel={`Unblock ${name}`}
          variant="secondary"
          isSmall
          requiresConnection
          onPress={() => onUnblock(user.id, name)}
        />
      </Row>
      <Divider />
    </Column>
  );
}

export function BlockedUsersScreen(): ReactElement {
  const blockedUsersQuery = usePagedQuery('listBlockedUsers', { query: {} });
  const { unblockUser } = useBlocking();
  return (
    <Screen>
      <Header title="Blocked users" />
      <PagedList
        query={blockedUsersQuery}
        skeleton={<SkeletonRows leading="avatar" />}
        emptyState={{
          icon: ShieldCheck,
          title: 'No one is blocked',
          description: 'You can block someone from the menu of their store or your chat.',
        }}
        renderItem={({ item }) => <BlockedUserRow user={item} onUnblock={unblockUser} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.md } });
