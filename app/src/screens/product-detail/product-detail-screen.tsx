import { type ReactElement, useState } from 'react';

import { ProductActionBar } from './product-action-bar';
import { ProductFacts } from './product-facts';
import { ProductHeading } from './product-heading';
import { useProductPreview } from './use-product-preview';
import { hasErrorCode } from '../../api/request-error';
import { useApiQuery } from '../../api/use-api-query';
import { OrderSheet } from '../../features/checkout/order-sheet';
import { useDeclinedCheckout } from '../../features/checkout/use-declined-checkout';
import type { ScreenProps } from '../../features/navigation/screen-params';
import { CoverFallback } from '../../features/photos/cover-fallback';
import { GalleryPage, GalleryPageSkeleton } from '../../features/photos/gallery-page';
import { useDeletedItemRemoval } from '../../features/posts/use-deleted-item-removal';
import { SaveButton } from '../../features/saves/save-button';
import { WishlistButton } from '../../features/wishlist/wishlist-button';
import { Screen } from '../../ui';

export function ProductDetailScreen({ route }: ScreenProps<'ProductDetail'>): ReactElement {
  const { productId } = route.params;
  const productQuery = useApiQuery('getProduct', { params: { id: productId } });
  const preview = useProductPreview(productId);
  const declinedCheckout = useDeclinedCheckout(productId);
  const [selectedVariantId, setSelectedVariantId] = useState(declinedCheckout?.variant?.id);
  const [isOrdering, setIsOrdering] = useState(false);
  const detail = productQuery.data;
  const product = detail ?? preview;
  const isDeleted = hasErrorCode(productQuery.error, 'not_found');
  useDeletedItemRemoval(productId, isDeleted);
  // Otherwise a later background refetch would open the sheet unprompted.
  if (isOrdering && !detail && productQuery.isError) setIsOrdering(false);

  if (!product || isDeleted) {
    const skeleton = <GalleryPageSkeleton />;
    return <CoverFallback query={productQuery} skeleton={skeleton} itemName="piece" />;
  }

  const { variants = [] } = product;
  const variant = variants.find(({ id }) => id === selectedVariantId) ?? variants[0];
  return (
    <Screen>
      <GalleryPage
        title={product.name}
        // With the preview on screen, a failure of the first request is a failed refresh too.
        query={{ ...productQuery, isRefetchError: productQuery.isError }}
        images={product.images}
        headerActions={
          <>
            {detail && <WishlistButton product={detail} />}
            <SaveButton item={product} variant="floating" />
          </>
        }
      >
        <ProductHeading
          product={product}
          rating={detail?.store}
          isLoading={productQuery.isLoading}
        />
        <ProductFacts
          product={product}
          deliveryArea={detail?.store.deliveryArea}
          isLoading={productQuery.isLoading}
          variantId={variant?.id}
          onSelectVariant={setSelectedVariantId}
        />
      </GalleryPage>
      <ProductActionBar
        product={product}
        variant={variant}
        isOrderPending={isOrdering && !detail && productQuery.isFetching}
        onOrder={() => {
          setIsOrdering(true);
          if (productQuery.isError) void productQuery.refetch();
        }}
      />
      {detail && (
        <OrderSheet
          product={detail}
          variantId={variant?.id}
          declinedCheckoutId={declinedCheckout?.id}
          isOpen={isOrdering}
          onClose={() => setIsOrdering(false)}
        />
      )}
    </Screen>
  );
}
