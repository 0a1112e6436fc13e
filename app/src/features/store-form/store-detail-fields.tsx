import { LIMITS } from '@toile/contract';
import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';

import { BannerField } from './banner-field';
import { CurrencyField } from './currency-field';
import type { StoreFormValues } from './store-form-schema';
import { CATEGORY_OPTIONS } from '../categories/category-labels';
import { FormChoiceField } from '../forms/form-choice-field';
import { FormTextField } from '../forms/form-text-field';
import type { PhotoUploads } from '../photos/use-photo-uploads';

interface StoreDetailFieldsProps {
  control: Control<StoreFormValues>;
  bannerUploads: PhotoUploads;
  isCurrencyLocked: boolean;
}

export function StoreDetailFields({
  control,
  bannerUploads,
  isCurrencyLocked,
}: StoreDetailFieldsProps): ReactElement {
  return (
    <>
      <BannerField uploads={bannerUploads} />
      <FormTextField
        control={control}
        name="name"
        label="Store name"
        lengthLimit={LIMITS.storeNameLength}
        autoCapitalize="words"
        autoComplete="organization"
        autoCorrect={false}
        enterKeyHint="next"
      />
      <FormTextField
        control={control}
        name="bio"
        label="Bio"
        isOptional
        placeholder="What you make, where and how"
        lengthLimit={LIMITS.storeBioLength}
        multiline
      />
      <FormChoiceField
        control={control}
        name="categories"
        label="Categories"
        isOptional
        options={CATEGORY_OPTIONS}
      />
      <CurrencyField control={control} isLocked={isCurrencyLocked} />
      <FormTextField
        control={control}
        name="deliveryArea"
        label="Delivery area"
        isOptional
        placeholder="A city or a country"
        hint="Your prices include delivery within this area."
        lengthLimit={LIMITS.deliveryAreaLength}
        autoComplete="off"
        enterKeyHint="done"
      />
    </>
  );
}
