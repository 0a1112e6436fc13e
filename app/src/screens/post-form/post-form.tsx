import {
  LIMITS,
  type Post,
  type PostFields,
  type ProductSummary,
  postFieldsSchema,
} from '@toile/contract';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactElement, useState } from 'react';

import { hasProduct } from './product-checkbox';
import { ProductsField } from './products-field';
import { useApiMutation } from '../../api/use-api-mutation';
import { CATALOGUE_ROUTES } from '../../features/catalogue/catalogue-routes';
import { describeMissingPhotos } from '../../features/catalogue/describe-missing-photos';
import { CATEGORY_OPTIONS } from '../../features/categories/category-labels';
import { FormBody } from '../../features/forms/form-body';
import { FormChoiceField } from '../../features/forms/form-choice-field';
import { FormTextField } from '../../features/forms/form-text-field';
import { SubmitButton } from '../../features/forms/submit-button';
import { useAppForm } from '../../features/forms/use-app-form';
import { useCloseForm } from '../../features/forms/use-close-form';
import { PhotoField } from '../../features/photos/photo-field';
import { usePhotoUploads } from '../../features/photos/use-photo-uploads';
import { Notice } from '../../ui';

const formSchema = postFieldsSchema.pick({ caption: true, category: true });

function describeInvalidSelection(productCount: number): string | undefined {
  if (productCount === 0) return 'Pick at least one product to save.';
  if (productCount <= LIMITS.postProductCount) return undefined;
  return `Pick ${LIMITS.postProductCount} products or fewer to save.`;
}

/** Edits `post`, or without it creates one. */
export function PostForm({ post }: { post?: Post }): ReactElement {
  const uploads = usePhotoUploads({
    purpose: 'post',
    maxCount: LIMITS.postImageCount,
    initialUrls: post?.images.map(({ url }) => url),
  });
  const [initialProducts] = useState(post?.products ?? []);
  const [products, setProducts] = useState(initialProducts);
  const { control, formState, getValues, handleSubmit, setValue } = useAppForm({
    schema: formSchema,
    defaultValues: { caption: post?.caption ?? '', category: post?.category },
  });
  const closeForm = useCloseForm(
    formState.isDirty || uploads.isChanged || products !== initialProducts,
  );
  const mutationOptions = { invalidatedRoutes: CATALOGUE_ROUTES, onSuccess: closeForm };
  const createPost = useApiMutation('createPost', mutationOptions);
  const updatePost = useApiMutation('updatePost', mutationOptions);
  const { isPending, error } = post ? updatePost : createPost;

  function toggleProduct(product: ProductSummary): void {
    if (!getValues('category')) setValue('category', product.category);
    setProducts((current) =>
      hasProduct(current, product)
        ? current.filter(({ id }) => id !== product.id)
        : [...current, product],
    );
  }

  function savePost(values: Pick<PostFields, 'caption' | 'category'>): void {
    const productIds = products.map(({ id }) => id);
    const body = { ...values, productIds, imageUrls: uploads.imageUrls };
    if (post) updatePost.mutate({ params: { id: post.id }, body });
    else createPost.mutate({ body });
  }

  return (
    <FormBody
      footer={
        <SubmitButton
          label="Save"
          disabledReason={
            describeInvalidSelection(products.length) ?? describeMissingPhotos(uploads)
          }
          isPending={isPending}
          error={error}
          onPress={handleSubmit(savePost)}
        />
      }
    >
      {post && initialProducts.length === 0 && (
        <Notice
          tone="warning"
          icon={EyeOff}
          title="This post is hidden"
          description="Its products were deleted. Pick another and save to show it again."
        />
      )}
      <PhotoField label="Photos" uploads={uploads} hasCover />
      <FormTextField
        control={control}
        name="caption"
        label="Caption"
        isOptional
        lengthLimit={LIMITS.postCaptionLength}
        multiline
      />
      <ProductsField selectedProducts={products} onToggle={toggleProduct} />
      <FormChoiceField
        control={control}
        name="category"
        label="Category"
        options={CATEGORY_OPTIONS}
      />
    </FormBody>
  );
}
