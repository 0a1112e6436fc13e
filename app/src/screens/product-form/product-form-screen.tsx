import type { ReactElement } from 'react';

import { ProductForm } from './product-form';
import { createEmptyValues, createFormValues } from './product-form-schema';
import { useApiQuery } from '../../api/use-api-query';
import { FormQueryView } from '../../features/forms/form-query-view';
import { FormSkeleton } from '../../features/forms/form-skeleton';
import { QueryView } from '../../features/loading/query-view';
import type { ScreenProps } from '../../features/navigation/screen-params';
import { useOwnStoreId } from '../../features/session/session-context';
import { Header, Screen } from '../../ui';

function NewProductForm(): ReactElement {
  const storeQuery = useApiQuery('getStore', { params: { id: useOwnStoreId() } });
  return (
    <QueryView query={storeQuery} skeleton={<FormSkeleton />} itemName="store" hasBanner={false}>
      {({ currency, categories }) => (
        <ProductForm currency={currency} defaultValues={createEmptyValues(categories)} />
      )}
    </QueryView>
  );
}

function ExistingProductForm({ productId }: { productId: string }): ReactElement {
  const productQuery = useApiQuery('getProduct', { params: { id: productId } });
  return (
    <FormQueryView query={productQuery} itemName="product">
      {(product) => (
        <ProductForm
          product={product}
          currency={product.currency}
          defaultValues={createFormValues(product)}
        />
      )}
    </FormQueryView>
  );
}

export function ProductFormScreen({ route }: ScreenProps<'ProductForm'>): ReactElement {
  const { productId } = route.params;
  return (
    <Screen>
      <Header title={productId ? 'Edit product' : 'New product'} />
      {productId ? <ExistingProductForm productId={productId} /> : <NewProductForm />}
    </Screen>
  );
}
