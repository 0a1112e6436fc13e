import { type Image, LIMITS, type ProductSummary, postFieldsSchema } from '@toile/contract';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { z } from 'zod';

import { hasProduct } from './product-checkbox';
import { ProductsField } from './products-field';
import { useApiMutation } from '../../api/use-api-mutation';
import { CatalogueFormBody } from '../../features/catalogue/catalogue-form-body';
import { CATALOGUE_ROUTES } from '../../features/catalogue/catalogue-routes';
import { CATEGORY_OPTIONS } from '../../features/categories/category-labels';
import { FormChoiceField } from '../../features/forms/form-choice-field';
import { FormTextField } from '../../features/forms/form-text-field';
import { useAppForm } from '../../features/forms/use-app-form';
import { useCloseForm } from '../../features/forms/use-close-form';
import { usePushPrompt } from '../../features/notifications/use-push-prompt';
import { usePhotoUploads } from '../../features/photos/use-photo-uploads';
import { Notice } from '../../ui';

const formSchema = postFieldsSchema
  .pick({ caption: true, category: true })
  .extend({ products: z.array(z.custom<ProductSummary>()) });
type PostFormValues = z.output<typeof formSchema>;

function describeInvalidSelection(productCount: number): string | undefined {
  if (productCount === 0) return 'Pick at least one product to save.';
  if (productCount <= LIMITS.postProductCount) return undefined;
  return `Pick ${LIMITS.postProductCount} products or fewer to save.`;
}

function HiddenPostNotice(): ReactElement {
  return (
    <Notice
      tone="warning"
      icon={EyeOff}
      title="This post is hidden"
      description="Its products were deleted. Pick another and save to show it again."
    />
  );
}

interface PostFormProps {
  /** Absent for a new post. */
  postId?: string;
  /** The initial values. */
  draft?: Partial<PostFormValues> & { images?: Image[] };
}

export function PostForm({ postId, draft = {} }: PostFormProps): ReactElement {
  const { caption = '', category, images = [], products = [] } = draft;
  const offerNotifications = usePushPrompt();
  const uploads = usePhotoUploads({
    purpose: 'post',
    maxCount: LIMITS.postImageCount,
    initialUrls: images.map(({ url }) => url),
  });
  const { control, formState, getValues, handleSubmit, setValue } = useAppForm({
    schema: formSchema,
    defaultValues: { caption, category, products },
  });
  const { field: productsField } = useController({ control, name: 'products' });
  const selectedProducts = productsField.value;
  const closeForm = useCloseForm(formState.isDirty || uploads.isChanged);
  const createPost = useApiMutation('createPost', {
    invalidatedRoutes: CATALOGUE_ROUTES,
    onSuccess() {
      closeForm();
      // A post brings the first orders, which are cancelled unless the designer confirms them.
      void offerNotifications();
    },
  });
  const updatePost = useApiMutation('updatePost', {
    invalidatedRoutes: CATALOGUE_ROUTES,
    onSuccess: closeForm,
  });

  function toggleProduct(product: ProductSummary): void {
    if (!getValues('category')) setValue('category', product.category);
    productsField.onChange(
      hasProduct(selectedProducts, product)
        ? selectedProducts.filter(({ id }) => id !== product.id)
        : [...selectedProducts, product],
    );
  }

  function savePost(values: PostFormValues): void {
    const body = {
      caption: values.caption,
      category: values.category,
      productIds: values.products.map(({ id }) => id),
      imageUrls: uploads.imageUrls,
    };
    if (postId) updatePost.mutate({ params: { id: postId }, body });
    else createPost.mutate({ body });
  }

  return (
    <CatalogueFormBody
      uploads={uploads}
      mutation={postId ? updatePost : createPost}
      disabledReason={describeInvalidSelection(selectedProducts.length)}
      notice={postId !== undefined && products.length === 0 && <HiddenPostNotice />}
      onSave={handleSubmit(savePost)}
    >
      <FormTextField
        control={control}
        name="caption"
        label="Caption"
        isOptional
        placeholder="The story behind these photos"
        lengthLimit={LIMITS.postCaptionLength}
        multiline
      />
      <ProductsField selectedProducts={selectedProducts} onToggle={toggleProduct} />
      <FormChoiceField
        control={control}
        name="category"
        label="Category"
        options={CATEGORY_OPTIONS}
      />
    </CatalogueFormBody>
  );
}
