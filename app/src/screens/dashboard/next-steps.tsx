import type { Dashboard } from '@toile/contract';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SetupStep } from './setup-step';
import { useApiQuery } from '../../api/use-api-query';
import { usePagedQuery } from '../../api/use-paged-query';
import { useShare } from '../../features/links/use-share';
import { useAppNavigation } from '../../features/navigation/screen-params';
import { useOwnStoreId } from '../../features/session/session-context';
import { Column, Text, spacing } from '../../ui';

function getCurrentStepNumber({ hasProducts, hasPosts }: Dashboard): number {
  if (!hasProducts) return 2;
  return hasPosts ? 4 : 3;
}

/** What a store with no orders can do to get its first. */
export function NextSteps({ dashboard }: { dashboard: Dashboard }): ReactElement {
  const navigation = useAppNavigation();
  const share = useShare();
  const params = { id: useOwnStoreId() };
  const storeName = useApiQuery('getStore', { params }).data?.name ?? 'Your store';
  const newestProduct = usePagedQuery('listStoreProducts', { params, query: {} }).data?.[0];
  const currentStepNumber = getCurrentStepNumber(dashboard);

  return (
    <Column gap="lg" style={styles.container}>
      <Column gap="xs">
        <Text role="heading" variant="title">
          Get your first order
        </Text>
        <Text color="textSecondary">Each order appears here as a project.</Text>
      </Column>
      <Column>
        <SetupStep
          stepNumber={1}
          currentStepNumber={currentStepNumber}
          title="Open your store"
          description={`${storeName} is open.`}
        />
        <SetupStep
          stepNumber={2}
          currentStepNumber={currentStepNumber}
          title="Add a product"
          description={
            newestProduct
              ? `${newestProduct.name} is ready to order.`
              : 'Photos, a price and a lead time.'
          }
          action={{
            label: 'Add your first product',
            icon: Plus,
            onPress: () => navigation.navigate('ProductForm', {}),
          }}
        />
        <SetupStep
          stepNumber={3}
          currentStepNumber={currentStepNumber}
          title="Publish a post"
          description={
            dashboard.hasProducts && dashboard.hasPosts
              ? "Your work is in every customer's feed."
              : "Put your work in every customer's feed."
          }
          action={{
            label: 'Add your first post',
            icon: ImagePlus,
            onPress: () => navigation.navigate('PostForm', { productId: newestProduct?.id }),
          }}
        />
        <SetupStep
          stepNumber={4}
          currentStepNumber={currentStepNumber}
          isLast
          title="Tell your clients"
          description="Send them the link to your store."
          action={{
            label: 'Share your store',
            icon: Share,
            onPress: () => share({ kind: 'store', id: params.id, title: storeName }),
          }}
        />
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({ container: { paddingTop: spacing.sm } });
