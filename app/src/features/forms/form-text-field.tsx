import type { ReactElement } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { KeyboardController } from 'react-native-keyboard-controller';

import { TextField, type TextFieldProps } from '../../ui';

export interface FormFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

export interface FormTextFieldProps<Values extends FieldValues, Output>
  extends FormFieldProps<Values, Output>, Omit<TextFieldProps, 'value' | 'onChangeText' | 'ref'> {
  /** Rewrites the text as it is typed, as a card number is grouped. */
  formatText?: (text: string) => string;
}

/** A `TextField` bound to a form. With `enterKeyHint="next"`, the return key moves the focus. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  formatText,
  ...props
}: FormTextFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      error={fieldState.error?.message}
      onChangeText={(text) => onChange(formatText ? formatText(text) : text)}
      // A field that the user only passed through has no error until submit.
      onBlur={value === '' && !fieldState.isDirty ? undefined : onBlur}
      {...(props.enterKeyHint === 'next' && {
        submitBehavior: 'submit',
        onSubmitEditing: () => KeyboardController.setFocusTo('next'),
      })}
      {...props}
    />
  );
}
