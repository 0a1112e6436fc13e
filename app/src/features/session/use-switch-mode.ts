import type { Role } from '@toile/contract';

import { useSessionStore } from './session-context';
import { useApiMutation } from '../../api/use-api-mutation';

/** Switches at once, also offline. The server's copy only selects the mode of the next sign-in. */
export function useSwitchMode(): (mode: Role) => void {
  const sessionStore = useSessionStore();
  const { mutate } = useApiMutation('updateCurrentUser');
  return (mode) => {
    sessionStore.setMode(mode);
    mutate({ body: { mode } });
  };
}
