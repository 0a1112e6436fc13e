import { LIMITS, type Product } from '@toile/contract';
import type { ReactElement } from 'react';
import type { DefaultValues } from 'react-hook-form';

import { CategoryFields } from './category-fields';
import { PriceField } from './price-field';
import {
  PRODUCT_FORM_MESSAGES,
  type ProductFormOutput,
  type ProductFormValues,
  createProductFormSchema,
} from './product-form-schema';
import { VariantFields } from './variant-fields';
import { useApiMutation } from '../../api/use-api-mutation';
import { CatalogueFormBody } from '../../features/catalogue/catalogue-form-body';
import { CATALOGUE_ROUTES } from '../../features/catalogue/catalogue-routes';
import { FormTextField } from '../../features/forms/form-text-field';
import { useAppForm } from '../../features/forms/use-app-form';
import { useCloseForm } from '../../features/forms/use-close-form';
import { usePhotoUploads } from '../../features/photos/use-photo-uploads';
import { Text } from '../../ui';

interface ProductFormProps {
  /** Absent for a new product. */
  product?: Product;
  currency: string;
  defaultValues: DefaultValues<ProductFormValues>;
}

export function ProductForm({ product, currency, defaultValues }: ProductFormProps): ReactElement {
  const uploads = usePhotoUploads({
    purpose: 'product',
    maxCount: LIMITS.productImageCount,
    initialUrls: product?.images.map(({ url }) => url),
  });
  const { control, formState, handleSubmit } = useAppForm<ProductFormValues, ProductFormOutput>({
    schema: createProductFormSchema(currency),
    defaultValues,
    messages: PRODUCT_FORM_MESSAGES,
  });
  const closeForm = useCloseForm(formState.isDirty || uploads.isChanged);
  const mutationOptions = { invalidatedRoutes: CATALOGUE_ROUTES, onSuccess: closeForm };
  const createProduct = useApiMutation('createProduct', mutationOptions);
  const updateProduct = useApiMutation('updateProduct', mutationOptions);

  function saveProduct(values: ProductFormOutput): void {
    const body = { ...values, imageUrls: uploads.imageUrls };
    if (product) updateProduct.mutate({ params: { id: product.id }, body });
    else createProduct.mutate({ body });
  }

  return (
    <CatalogueFormBody
      uploads={uploads}
      mutation={product ? updateProduct : createProduct}
      onSave={handleSubmit(saveProduct)}
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        lengthLimit={LIMITS.productNameLength}
        autoComplete="off"
        enterKeyHint="next"
      />
      <FormTextField
        control={control}
        name="description"
        label="Description"
        isOptional
        placeholder="The cloth, the cut and the finish"
        lengthLimit={LIMITS.productDescriptionLength}
        multiline
      />
      <PriceField control={control} currency={currency} />
      <FormTextField
        control={control}
        name="leadDays"
        label="Lead time"
        hint="From the order until the garment is ready."
        trailing={<Text color="textSecondary">days</Text>}
        inputMode="numeric"
        autoComplete="off"
        enterKeyHint="done"
      />
      <CategoryFields control={control} />
      <VariantFields control={control} currency={currency} />
    </CatalogueFormBody>
  );
}
