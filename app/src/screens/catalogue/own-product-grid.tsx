import type { Product } from '@toile/contract';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Eye from 'lucide-react-native/icons/eye';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Shirt from 'lucide-react-native/icons/shirt';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';

import { DeleteProductSheet } from './delete-product-sheet';
import { usePagedQuery } from '../../api/use-paged-query';
import { useAppNavigation } from '../../features/navigation/screen-params';
import { ProductGrid } from '../../features/products/product-grid';
import { useOwnStoreId } from '../../features/session/session-context';
import { IconButton, useDialogs } from '../../ui';

export function OwnProductGrid(): ReactElement {
  const navigation = useAppNavigation();
  const { showMenu } = useDialogs();
  const productsQuery = usePagedQuery('listStoreProducts', {
    params: { id: useOwnStoreId() },
    query: {},
  });
  // A closed sheet keeps its product while it animates out.
  const [deletion, setDeletion] = useState<{ product: Product; isOpen: boolean }>();

  function editProduct({ id }: Product): void {
    navigation.navigate('ProductForm', { productId: id });
  }

  function showProductMenu(product: Product): void {
    showMenu({
      title: product.name,
      actions: [
        { label: 'Edit', icon: Pencil, onPress: () => editProduct(product) },
        {
          label: 'Use in a new post',
          icon: ImagePlus,
          onPress: () => navigation.navigate('PostForm', { productId: product.id }),
        },
        {
          label: 'View as a customer',
          icon: Eye,
          onPress: () => navigation.navigate('ProductDetail', { productId: product.id }),
        },
        {
          label: 'Delete',
          icon: Trash,
          isDestructive: true,
          requiresConnection: true,
          onPress: () => setDeletion({ product, isOpen: true }),
        },
      ],
    });
  }

  return (
    <>
      <ProductGrid
        query={productsQuery}
        onPressProduct={editProduct}
        renderAction={(product) => (
          <IconButton
            icon={Ellipsis}
            label={`Options for ${product.name}`}
            variant="floatingSmall"
            onPress={() => showProductMenu(product)}
          />
        )}
        emptyState={{
          icon: Shirt,
          title: 'No products yet',
          description: 'Add a garment with photos and a price, and customers can order it.',
          action: {
            label: 'Add your first product',
            onPress: () => navigation.navigate('ProductForm', {}),
          },
        }}
      />
      {deletion && (
        <DeleteProductSheet
          key={deletion.product.id}
          {...deletion}
          onClose={() => setDeletion((current) => current && { ...current, isOpen: false })}
        />
      )}
    </>
  );
}
