import type { MeasurementKey, ProductFields, StoreFields } from '@toile/contract';

import type { AccountKey } from '../accounts.ts';

/** `artwork` names a file in artwork/, starts with the category, and is the product's key. */
export interface ProductSeed extends Omit<ProductFields, 'category' | 'imageUrls'> {
  artwork: string;
  isDeleted?: true;
}

export interface PostSeed {
  hoursAgo: number;
  caption: string;
  /** Product keys. The first gives the post its category and its key. */
  products: [string, ...string[]];
  /** Artwork names. The default is the cover of each product, then the first one's detail. */
  images?: string[];
}

export interface StoreSeed extends Omit<StoreFields, 'bannerUrl' | 'payoutAccount'> {
  owner: AccountKey;
  banner: string;
  payoutAccountNumber: string;
  /** Newest first. */
  products: ProductSeed[];
  posts: PostSeed[];
}

export const DRESS_KEYS: MeasurementKey[] = ['chest', 'waist', 'hips', 'shoulder', 'length'];
export const SKIRT_KEYS: MeasurementKey[] = ['waist', 'hips'];
export const SHIRT_KEYS: MeasurementKey[] = ['chest', 'shoulder', 'sleeve', 'neck'];
export const COAT_KEYS: MeasurementKey[] = ['chest', 'hips', 'shoulder', 'sleeve', 'length'];
export const ROBE_KEYS: MeasurementKey[] = ['chest', 'shoulder', 'sleeve', 'height'];
export const SUIT_KEYS: MeasurementKey[] = [
  'chest',
  'waist',
  'hips',
  'shoulder',
  'sleeve',
  'inseam',
];
