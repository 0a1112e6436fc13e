import { LIMITS } from '@toile/contract';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import Shirt from 'lucide-react-native/icons/shirt';
import { type ReactElement, useState } from 'react';

import { ProductCheckbox, type ProductSelection, hasProduct } from './product-checkbox';
import { ProductPicker } from './product-picker';
import { usePagedQuery } from '../../api/use-paged-query';
import { formatCount } from '../../features/formatting/numbers';
import { SectionFallback } from '../../features/loading/section-fallback';
import { useAppNavigation } from '../../features/navigation/screen-params';
import { useOwnStoreId } from '../../features/session/session-context';
import { Button, Column, Field, Notice, Row, Sheet } from '../../ui';

const INLINE_PRODUCT_COUNT = 4;

function describeSelection(productCount: number): string {
  return productCount === 0 ? 'None picked yet' : `${formatCount(productCount, 'product')} picked`;
}

/** Lists the selected and the newest products; a sheet has the others. */
export function ProductsField(selection: ProductSelection): ReactElement {
  const navigation = useAppNavigation();
  const [isPicking, setIsPicking] = useState(false);
  const productsQuery = usePagedQuery('listStoreProducts', {
    params: { id: useOwnStoreId() },
    query: {},
  });
  const { selectedProducts } = selection;
  const products = productsQuery.data ?? [];
  const newestProducts = products.slice(0, INLINE_PRODUCT_COUNT);
  const olderSelectedProducts = selectedProducts.filter(
    (product) => !hasProduct(newestProducts, product),
  );

  const addButton = (
    <Button
      label="Add a product"
      icon={Plus}
      variant={products.length === 0 ? 'primary' : 'secondary'}
      isSmall
      onPress={() => navigation.navigate('ProductForm', {})}
    />
  );
  return (
    <Field
      label="Products in this post"
      counter={{ count: selectedProducts.length, limit: LIMITS.postProductCount }}
    >
      {productsQuery.data?.length === 0 ? (
        <Notice
          tone="neutral"
          icon={Shirt}
          title="You have no products yet"
          description="Every post needs one. Add it now, and this post will be here when you return."
        >
          {addButton}
        </Notice>
      ) : (
        <Column gap="md">
          <Column>
            {[...olderSelectedProducts, ...newestProducts].map((product) => (
              <ProductCheckbox key={product.id} product={product} {...selection} />
            ))}
            <SectionFallback query={productsQuery} />
          </Column>
          <Row gap="sm" isWrapping>
            {products.length > INLINE_PRODUCT_COUNT && (
              <Button
                label="All products"
                icon={Search}
                variant="secondary"
                isSmall
                onPress={() => setIsPicking(true)}
              />
            )}
            {products.length > 0 && addButton}
          </Row>
        </Column>
      )}
      <Sheet
        isOpen={isPicking}
        onClose={() => setIsPicking(false)}
        title="Products in this post"
        subtitle={describeSelection(selectedProducts.length)}
        isFullHeight
        hasFooterDivider
        footer={<Button label="Done" onPress={() => setIsPicking(false)} />}
      >
        <ProductPicker {...selection} />
      </Sheet>
    </Field>
  );
}
