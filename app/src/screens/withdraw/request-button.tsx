import type { ReactElement } from 'react';
import type { UseFormHandleSubmit } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { useApiMutation } from '../../api/use-api-mutation';
import { SubmitButton } from '../../features/forms/submit-button';
import { playSuccessHaptic } from '../../ui';

interface RequestButtonProps {
  disabledReason: string | undefined;
  handleSubmit: UseFormHandleSubmit<{ amountMinor: string }, { amountMinor: number }>;
  onRequested: () => void;
}

export function RequestButton({
  disabledReason,
  handleSubmit,
  onRequested,
}: RequestButtonProps): ReactElement {
  const requestWithdrawal = useApiMutation('requestWithdrawal', {
    invalidatedRoutes: ['getBalance', 'listWithdrawals', 'getDashboard'],
    onSuccess() {
      playSuccessHaptic();
      onRequested();
    },
  });
  return (
    <SubmitButton
      label="Request withdrawal"
      disabledReason={disabledReason}
      isPending={requestWithdrawal.isPending}
      error={requestWithdrawal.error}
      onPress={handleSubmit((body) => {
        Keyboard.dismiss();
        requestWithdrawal.mutate({ body });
      })}
    />
  );
}
