import type { Profile } from '@toile/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useApiQuery } from '../../api/use-api-query';
import { formatMonthAndYear } from '../../features/formatting/dates';
import { Avatar } from '../../features/photos/avatar';
import { ProductGridSkeleton } from '../../features/products/product-grid';
import { StoreRow } from '../../features/stores/store-row';
import {
  COMPACT_MAX_FONT_SCALE,
  Card,
  Column,
  SkeletonBlock,
  StatusChip,
  Text,
  radii,
  spacing,
} from '../../ui';

const AVATAR_SIZE = 84;

function ProfileStore({ storeId }: { storeId: string }): ReactElement | null {
  const { data: store } = useApiQuery('getStore', { params: { id: storeId } });
  if (!store) return null;
  return (
    <Card style={styles.store}>
      <StoreRow store={store} detail="Visit the store" avatarSize={44} />
    </Card>
  );
}

export function ProfileSummary({ profile }: { profile: Profile }): ReactElement {
  return (
    <Column hasGutter gap="lg" style={styles.summary}>
      <Column align="center" gap="md">
        <Avatar name={profile.displayName} imageUrl={profile.avatarUrl} size={AVATAR_SIZE} />
        <Column>
          <Text
            role="heading"
            variant="title"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            isCentered
          >
            {profile.displayName}
          </Text>
          <Text variant="caption" color="textSecondary" isCentered>
            {`On Toile since ${formatMonthAndYear(profile.createdAt)}`}
          </Text>
        </Column>
        {profile.isBlocked && <StatusChip label="Blocked" tone="danger" />}
      </Column>
      {profile.storeId !== null && <ProfileStore storeId={profile.storeId} />}
    </Column>
  );
}

export function ProfileSkeleton(): ReactElement {
  return (
    <Column gap="xxl" style={styles.summary}>
      <Column align="center" gap="md">
        <SkeletonBlock width={AVATAR_SIZE} height={AVATAR_SIZE} radius={radii.pill} />
        <SkeletonBlock width={120} height={22} />
        <SkeletonBlock width={170} />
      </Column>
      <ProductGridSkeleton />
    </Column>
  );
}

const styles = StyleSheet.create({
  summary: { paddingTop: spacing.sm },
  store: { padding: spacing.md },
});
