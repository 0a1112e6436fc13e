import type { StoreSummary } from '@toile/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Text, Touchable, sizes, spacing } from '../../ui';
import { useAppNavigation } from '../navigation/screen-params';
import { Avatar } from '../photos/avatar';

interface StoreRowProps {
  store: StoreSummary;
  /** The line under the name. */
  detail?: string;
  avatarSize?: number;
  /** Replaces opening the store. */
  onPress?: () => void;
}

/** A store's avatar and name, which open the store. It has no gutter. */
export function StoreRow({ store, detail, avatarSize = 36, onPress }: StoreRowProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Touchable
      aria-label={store.name}
      aria-valuetext={detail}
      onPress={onPress ?? (() => navigation.navigate('Store', { storeId: store.id }))}
      style={styles.row}
    >
      <Avatar name={store.name} imageUrl={store.bannerUrl} size={avatarSize} />
      <Column isFlexible>
        <Text variant="bodyStrong" numberOfLines={1}>
          {store.name}
        </Text>
        {detail ? (
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {detail}
          </Text>
        ) : null}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
});
