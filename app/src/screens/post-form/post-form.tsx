import {
  type Category,
  type Image,
  LIMITS,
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
import { usePushPrompt } from '../../features/notifications/use-push-prompt';
import { PhotoField } from '../../features/photos/photo-field';
import { usePhotoUploads } from '../../features/photos/use-photo-uploads';
import { Notice } from '../../ui';

const formSchema = postFieldsSchema.pick({ caption: true, category: true });

function describeInvalidSelection(productCount: number): string | undefined {
  if (productCount === 0) return 'Pick at least one product to save.';
  if (productCount <= LIMITS.postProductCount) return undefined;
  return `Pick ${LIMITS.postProductCount} products or fewer to save.`;
}

interface PostDraft {
  caption: string;
  category?: Category;
  images: Image[];
  products: ProductSummary[];
}

export const EMPTY_DRAFT: PostDraft = { caption: '', images: [], products: [] };

interface PostFormProps {
  /** Absent for a new post. */
  postId?: string;
  /** The initial values. */
  draft: PostDraft;
}

export function PostForm({ postId, draft }: PostFormProps): ReactElement {
  const offerNotifications = usePushPrompt();
  const uploads = usePhotoUploads({
    purpose: 'post',
    maxCount: LIMITS.postImageCount,
    initialUrls: draft.images.map(({ url }) => url),
  });
  const [initialProducts] = useState(draft.products);
  const [products, setProducts] = useState(initialProducts);
  const { control, formState, getValues, handleSubmit, setValue } = useAppForm({
    schema: formSchema,
    defaultValues: { caption: draft.caption, category: draft.category },
  });
  const closeForm = useCloseForm(
    formState.isDirty || uploads.isChanged || products !== initialProducts,
  );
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
  const { isPending, error } = postId ? updatePost : createPost;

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
    if (postId) updatePost.mutate({ params: { id: postId }, body });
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
      {postId !== undefined && initialProducts.length === 0 && (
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
        placeholder="The story behind the piece"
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
