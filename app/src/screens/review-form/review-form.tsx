import { useQueryClient } from '@tanstack/react-query';
import { LIMITS, type Review, reviewFieldsSchema } from '@toile/contract';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';

import { RatingField } from './rating-field';
import { setCachedResponse } from '../../api/query-cache';
import { useApiMutation } from '../../api/use-api-mutation';
import { useApiQuery } from '../../api/use-api-query';
import { FormBody } from '../../features/forms/form-body';
import { FormTextField } from '../../features/forms/form-text-field';
import { SubmitButton } from '../../features/forms/submit-button';
import { useAppForm } from '../../features/forms/use-app-form';
import { useCloseForm } from '../../features/forms/use-close-form';
import { Avatar } from '../../features/photos/avatar';
import { REVIEW_DEPENDENT_ROUTES } from '../../features/reviews/review-cache';
import { COMPACT_MAX_FONT_SCALE, Column, Row, Text } from '../../ui';

interface ReviewFormProps {
  storeId: string;
  /** The review that saving replaces. */
  review: Review | null;
}

export function ReviewForm({ storeId, review }: ReviewFormProps): ReactElement {
  const queryClient = useQueryClient();
  const params = { id: storeId };
  const store = useApiQuery('getStore', { params }, { enabled: !review }).data ?? review?.store;
  const { control, formState, handleSubmit } = useAppForm({
    schema: reviewFieldsSchema,
    defaultValues: { rating: review?.rating ?? 0, text: review?.text ?? '' },
    messages: { rating: 'Choose a rating' },
  });
  const closeForm = useCloseForm(formState.isDirty);
  const saveReview = useApiMutation('saveReview', {
    invalidatedRoutes: REVIEW_DEPENDENT_ROUTES,
    onSuccess(savedReview) {
      closeForm();
      const ownReview = { review: savedReview, canReview: true };
      setCachedResponse(queryClient, 'getOwnReview', { params }, ownReview);
    },
  });

  return (
    <FormBody
      footer={
        <SubmitButton
          label={review ? 'Save changes' : 'Post review'}
          isPending={saveReview.isPending}
          error={saveReview.error}
          onPress={handleSubmit((body) => saveReview.mutate({ params, body }))}
        />
      }
    >
      <Row gap="lg">
        <Avatar name={store?.name ?? ''} imageUrl={store?.bannerUrl ?? null} size={56} />
        <Column isFlexible>
          <Text role="heading" variant="title" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
            {store?.name ?? 'This store'}
          </Text>
          <Text variant="caption" color="textSecondary">
            {review ? 'This replaces your earlier review.' : 'Shown on the store with your name.'}
          </Text>
        </Column>
      </Row>
      <Controller
        control={control}
        name="rating"
        render={({ field, fieldState }) => (
          <RatingField
            ref={field.ref}
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <FormTextField
        control={control}
        name="text"
        label="Your review"
        isOptional
        placeholder="How were the fit and the finish?"
        lengthLimit={LIMITS.reviewTextLength}
        autoComplete="off"
        multiline
      />
    </FormBody>
  );
}
