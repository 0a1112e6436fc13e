import { CURRENCIES } from '@toile/contract';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactElement, useState } from 'react';
import { type Control, useController } from 'react-hook-form';

import { CurrencyPicker } from './currency-picker';
import type { StoreFormValues } from './store-form-schema';
import { SelectField, Sheet } from '../../ui';

interface CurrencyFieldProps {
  control: Control<StoreFormValues>;
  isLocked: boolean;
}

export function CurrencyField({ control, isLocked }: CurrencyFieldProps): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'currency' });
  const [isPicking, setIsPicking] = useState(false);
  const currency = CURRENCIES.find(({ code }) => code === value);
  return (
    <>
      <SelectField
        ref={ref}
        label="Currency"
        value={currency && `${currency.name} (${currency.code})`}
        placeholder="Choose a currency"
        hint={
          isLocked
            ? 'Fixed since you added your first product.'
            : "For prices and payouts. It can't change once you add a product."
        }
        error={fieldState.error?.message}
        icon={isLocked ? Lock : undefined}
        isDisabled={isLocked}
        onPress={() => setIsPicking(true)}
      />
      <Sheet isOpen={isPicking} onClose={() => setIsPicking(false)} title="Currency" isFullHeight>
        <CurrencyPicker
          selectedCode={value}
          onPick={(code) => {
            onChange(code);
            setIsPicking(false);
          }}
        />
      </Sheet>
    </>
  );
}
