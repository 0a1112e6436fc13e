import { useQueryClient } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, createContext, use, useEffect, useState } from 'react';

import { addCachedMessages } from './message-cache';
import { OutboxStore } from './outbox-store';
import { useApiClient } from '../../api/api-context';
import { invalidateRoutes } from '../../api/query-cache';
import { useDeviceServices } from '../../services/device-services';
import { useSession, useSessionStore } from '../session/session-context';

const OutboxContext = createContext<OutboxStore | null>(null);

export function useOutbox(): OutboxStore {
  const outbox = use(OutboxContext);
  if (!outbox) throw new Error('useOutbox requires an OutboxProvider ancestor');
  return outbox;
}

/** Outlives the thread screen, so that a send continues after the user has left it. */
export function OutboxProvider({ children }: { children: ReactNode }): ReactElement {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const sessionStore = useSessionStore();
  const { token, user } = useSession();
  const { createUuid } = useDeviceServices();

  const [outbox] = useState(
    () =>
      new OutboxStore({
        userId: user.id,
        apiClient,
        storage: sessionStore.createSessionStorage(token),
        createUuid,
        onSent(message) {
          addCachedMessages(queryClient, message.channelId, [message]);
          void invalidateRoutes(queryClient, ['listChannels']);
        },
        // The message may have been stored anyway, or refused because of a new block.
        onFailed: () => void invalidateRoutes(queryClient, ['listMessages', 'getChannel']),
      }),
  );
  useEffect(() => void outbox.restoreState(), [outbox]);

  return <OutboxContext value={outbox}>{children}</OutboxContext>;
}
