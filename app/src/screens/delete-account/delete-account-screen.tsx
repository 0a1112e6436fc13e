import type { DeletionCheck } from '@toile/contract';
import type { ReactElement } from 'react';

import { BlockerList } from './blocker-list';
import { DeletionEffects } from './deletion-effects';
import { useApiMutation } from '../../api/use-api-mutation';
import { useApiQuery } from '../../api/use-api-query';
import { formatAmount } from '../../features/formatting/numbers';
import { FormBody } from '../../features/forms/form-body';
import { SubmitButton } from '../../features/forms/submit-button';
import { QueryView } from '../../features/loading/query-view';
import { TextSkeleton } from '../../features/loading/text-skeleton';
import { useRefetchOnFocus } from '../../features/navigation/use-refetch-on-focus';
import { useSession, useSessionStore } from '../../features/session/session-context';
import { Column, Header, Notice, Screen, Text, useDialogs } from '../../ui';

function DeletionForm({ blockers, forfeitedBalance }: DeletionCheck): ReactElement {
  const sessionStore = useSessionStore();
  const { token, user } = useSession();
  const { askConfirmation } = useDialogs();
  const deleteAccount = useApiMutation('deleteAccount', {
    invalidatedRoutes: ['checkAccountDeletion'],
    onMutate: () => sessionStore.setRevocationRequested(true),
    onSuccess: () => sessionStore.endSession(token),
    onError: () => sessionStore.setRevocationRequested(false),
  });
  const isBlocked = blockers.length > 0;
  const forfeitedAmount =
    forfeitedBalance && formatAmount(forfeitedBalance.amountMinor, forfeitedBalance.currency);

  async function confirmDeletion(): Promise<void> {
    const forfeitText = forfeitedAmount ? ` You give up your balance of ${forfeitedAmount}.` : '';
    const isConfirmed = await askConfirmation({
      title: 'Delete your account?',
      description: `The account for ${user.email} will be erased.${forfeitText}`,
      confirmLabel: 'Delete for good',
      cancelLabel: 'Keep my account',
      isDestructive: true,
    });
    if (isConfirmed) deleteAccount.mutate({});
  }

  return (
    <FormBody
      footer={
        <SubmitButton
          label="Delete my account"
          variant="destructive"
          disabledReason={isBlocked ? 'Settle what is still open first.' : undefined}
          isPending={deleteAccount.isPending}
          error={isBlocked ? null : deleteAccount.error}
          onPress={confirmDeletion}
        />
      }
    >
      <Column gap="xs">
        <Text role="heading" variant="title">
          {isBlocked ? "Your account can't be deleted yet" : "This can't be undone"}
        </Text>
        <Text color="textSecondary">
          {isBlocked
            ? 'Money or work is still on its way. Come back once it is settled.'
            : "You'll be signed out on every phone. You can sign up again later."}
        </Text>
      </Column>
      {isBlocked && <BlockerList blockers={blockers} />}
      {forfeitedAmount ? (
        <Notice
          tone="warning"
          title={`You'll give up ${forfeitedAmount}`}
          description="Your store's balance is below the smallest withdrawal, so it can't be paid out."
        />
      ) : null}
      <DeletionEffects />
    </FormBody>
  );
}

export function DeleteAccountScreen(): ReactElement {
  // Not cached: the confirmation must name the current balance.
  const checkQuery = useApiQuery('checkAccountDeletion', {}, { gcTime: 0 });
  useRefetchOnFocus(checkQuery.refetch);
  return (
    <Screen>
      <Header title="Delete account" />
      <QueryView query={checkQuery} skeleton={<TextSkeleton sectionCount={3} />} hasBanner={false}>
        {(check) => <DeletionForm {...check} />}
      </QueryView>
    </Screen>
  );
}
