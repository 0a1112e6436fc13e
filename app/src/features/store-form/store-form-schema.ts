import {
  type StoreFields,
  currencySchema,
  payoutAccountSchema,
  storeFieldsSchema,
} from '@toile/contract';

import { replaceErrorMessage } from '../forms/replace-error-message';

export type StoreFormValues = Omit<StoreFields, 'bannerUrl'>;

export const storeDetailsSchema = storeFieldsSchema
  .omit({ bannerUrl: true, payoutAccount: true })
  .extend({ currency: replaceErrorMessage(currencySchema, 'Choose a currency') });

export const payoutAccountFormSchema = payoutAccountSchema.extend({
  accountNumber: replaceErrorMessage(
    payoutAccountSchema.shape.accountNumber,
    'Enter 6 to 34 letters or digits',
  ),
});

export const EMPTY_PAYOUT_ACCOUNT = { holderName: '', accountNumber: '' };

export const PAYOUT_ACCOUNT_MESSAGES = {
  'payoutAccount.holderName': 'Enter the name on the account',
};
