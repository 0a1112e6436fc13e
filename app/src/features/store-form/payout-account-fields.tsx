import type { StoreFields } from '@toile/contract';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';

import { FormTextField } from '../forms/form-text-field';

/** Requires a `FormProvider` whose values have `payoutAccount`. */
export function PayoutAccountFields(): ReactElement {
  const { control } = useFormContext<Pick<StoreFields, 'payoutAccount'>>();
  return (
    <>
      <FormTextField
        control={control}
        name="payoutAccount.holderName"
        label="Account holder"
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        enterKeyHint="next"
      />
      <FormTextField
        control={control}
        name="payoutAccount.accountNumber"
        label="Account number or IBAN"
        hint="Toile keeps only the last four characters."
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
      />
    </>
  );
}
