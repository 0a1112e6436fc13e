import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import type { FormFieldProps } from './form-text-field';
import { ChoiceChips, Field, type FieldProps, type Option } from '../../ui';

interface FormChoiceFieldProps<Values extends FieldValues, Output>
  extends FormFieldProps<Values, Output>, Omit<FieldProps, 'error'> {
  options: readonly Option<string>[];
}

export function toggleValue<Value>(values: readonly Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}

/** Chips bound to a form: multiple choice if the field's value is an array, otherwise single. */
export function FormChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...fieldProps
}: FormChoiceFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const selection: string | string[] | undefined = value;
  return (
    <Field {...fieldProps} ref={ref} error={fieldState.error?.message}>
      <ChoiceChips
        options={options}
        selection={selection}
        onPress={(choice) =>
          onChange(Array.isArray(selection) ? toggleValue(selection, choice) : choice)
        }
      />
    </Field>
  );
}
