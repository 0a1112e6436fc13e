import { type StoreFields, storeFieldsSchema } from '@toile/contract';
import { z } from 'zod';

export type StoreFormValues = Omit<StoreFields, 'bannerUrl'>;

export const storeDetailsSchema = storeFieldsSchema
  .omit({ bannerUrl: true, payoutAccount: true })
  .extend({ currency: z.string().min(1, 'Choose the currency of your prices') });

export const EMPTY_PAYOUT_ACCOUNT = { holderName: '', accountNumber: '' };

export const PAYOUT_ACCOUNT_MESSAGES = {
  'payoutAccount.holderName': 'Enter the name on the account',
  'payoutAccount.accountNumber': 'Enter 6 to 34 letters or digits',
};
