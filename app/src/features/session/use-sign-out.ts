import { useSession, useSessionStore } from './session-context';
import { hasErrorCode } from '../../api/request-error';
import { useApiMutation } from '../../api/use-api-mutation';
import { useDialogs } from '../../ui';
import { useOutbox } from '../chat/outbox-provider';

interface SignOut {
  /** Asks for confirmation, revokes the token and erases the account's data from the phone. */
  signOut(): Promise<void>;
  isPending: boolean;
}

export function useSignOut(): SignOut {
  const sessionStore = useSessionStore();
  const { token } = useSession();
  const outbox = useOutbox();
  const { askConfirmation } = useDialogs();

  async function offerLocalSignOut(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: "Couldn't reach Toile",
      description:
        "You can sign out on this phone anyway. Your data is removed from it, but notifications may still arrive because Toile won't know that you left.",
      confirmLabel: 'Sign out anyway',
      cancelLabel: 'Stay signed in',
      isDestructive: true,
    });
    if (isConfirmed) await sessionStore.endSession(token);
  }

  const deleteSession = useApiMutation('deleteSession', {
    onMutate: () => sessionStore.setRevocationRequested(true),
    onSuccess: () => sessionStore.endSession(token),
    onError(error) {
      // On a 401, the API client has already ended the session.
      if (hasErrorCode(error, 'unauthenticated')) return;
      sessionStore.setRevocationRequested(false);
      void offerLocalSignOut();
    },
  });

  async function signOut(): Promise<void> {
    const unsentText =
      outbox.messages.length > 0 ? " Messages that haven't been sent will be lost." : '';
    const isConfirmed = await askConfirmation({
      title: 'Sign out?',
      description: `Your data stays in your account and is removed from this phone. You'll need a new code to sign in again.${unsentText}`,
      confirmLabel: 'Sign out',
    });
    if (isConfirmed) deleteSession.mutate({});
  }

  return { signOut, isPending: deleteSession.isPending };
}
