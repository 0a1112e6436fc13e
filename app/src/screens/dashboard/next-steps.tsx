import type { Dashboard } from '@toile/contract';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Share from 'lucide-react-native/icons/share';
import Shirt from 'lucide-react-native/icons/shirt';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useApiQuery } from '../../api/use-api-query';
import { useShare } from '../../features/links/use-share';
import { useAppNavigation } from '../../features/navigation/screen-params';
import { useOwnStoreId } from '../../features/session/session-context';
import { Column, MenuRow, Text, spacing } from '../../ui';

/** What a store with no orders can do to get its first. */
export function NextSteps({ dashboard }: { dashboard: Dashboard }): ReactElement {
  const navigation = useAppNavigation();
  const share = useShare();
  const { data: store } = useApiQuery('getStore', { params: { id: useOwnStoreId() } });
  const { hasProducts, hasPosts } = dashboard;

  return (
    <Column gap="sm" style={styles.container}>
      <Column gap="xs">
        <Text role="heading" variant="title">
          Get your first order
        </Text>
        <Text color="textSecondary">Each order appears here as a project.</Text>
      </Column>
      <Column>
        <MenuRow
          icon={hasProducts ? CircleCheck : Shirt}
          label="Add a product"
          description="Photos, a price and a lead time."
          value={hasProducts ? 'Done' : undefined}
          onPress={() => navigation.navigate('ProductForm', {})}
        />
        <MenuRow
          icon={hasPosts ? CircleCheck : ImagePlus}
          label="Publish a post"
          description="Show your work in every feed."
          value={hasPosts ? 'Done' : undefined}
          onPress={() => navigation.navigate('PostForm', {})}
        />
        {store && (
          <MenuRow
            icon={Share}
            label="Share your store"
            description="Send the link to your clients."
            onPress={() => share({ kind: 'store', id: store.id, title: store.name })}
          />
        )}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({ container: { paddingTop: spacing.md } });
