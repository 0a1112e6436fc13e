import type { ReactElement } from 'react';

import { useIsOnline } from '../../api/connectivity';
import { type ErrorText, OFFLINE_TITLE, describeError } from '../../api/error-text';
import { Button, type ButtonProps, Column, Notice, Text } from '../../ui';

interface SubmitButtonProps extends Omit<ButtonProps, 'isDisabled'> {
  /** Disables the button, and is shown above it. */
  disabledReason?: string;
  /** The last attempt's failure, unless a field already shows it. */
  error?: unknown;
  /** Replaces the standard text of `error`. */
  errorText?: ErrorText;
}

/** The button of any write. It is disabled while offline, and says why. */
export function SubmitButton({
  disabledReason,
  error,
  errorText,
  ...buttonProps
}: SubmitButtonProps): ReactElement {
  const reason = useIsOnline() ? disabledReason : OFFLINE_TITLE;
  return (
    <Column gap="sm">
      {error ? <Notice tone="danger" {...(errorText ?? describeError(error))} /> : null}
      {reason ? (
        <Text variant="caption" color="textSecondary" isCentered aria-live="polite">
          {reason}
        </Text>
      ) : null}
      <Button {...buttonProps} isDisabled={reason !== undefined} />
    </Column>
  );
}
