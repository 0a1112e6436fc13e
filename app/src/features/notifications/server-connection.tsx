import { useQueryClient } from '@tanstack/react-query';
import {
  type ReactElement,
  type ReactNode,
  createContext,
  use,
  useEffect,
  useMemo,
  useState,
} from 'react';

import { applyServerEvent } from './server-events';
import { useIsInForeground, useIsOnline } from '../../api/connectivity';
import { EventSocket } from '../../api/event-socket';
import { useDeviceServices } from '../../services/device-services';
import { useOutbox } from '../chat/outbox-provider';
import { useSession, useSessionStore } from '../session/session-context';

interface ServerConnection {
  /** Whether the phone is online but the last connection attempt failed. */
  isUnreachable: boolean;
  reconnect(): void;
}

const ServerConnectionContext = createContext<ServerConnection | null>(null);

export function useServerConnection(): ServerConnection {
  const connection = use(ServerConnectionContext);
  if (!connection) throw new Error('useServerConnection requires a ServerConnectionProvider');
  return connection;
}

/** Holds a socket open while the app is online and in the foreground, and applies its events. */
export function ServerConnectionProvider({ children }: { children: ReactNode }): ReactElement {
  const { apiUrl } = useDeviceServices();
  const { token } = useSession();
  const sessionStore = useSessionStore();
  const queryClient = useQueryClient();
  const outbox = useOutbox();
  const isOnline = useIsOnline();
  const isInForeground = useIsInForeground();
  const [isUnreachable, setIsUnreachable] = useState(false);

  const [socket] = useState(
    () =>
      new EventSocket({
        apiUrl,
        token,
        onEvent(event) {
          void applyServerEvent(queryClient, event);
          if (event.type === 'authenticated') setIsUnreachable(false);
          if (event.type === 'chat_message') outbox.removeMessages([event.message]);
        },
        onConnectionFailure: () => setIsUnreachable(true),
        onUnauthenticated: () => void sessionStore.expireSession(token),
      }),
  );

  useEffect(() => {
    if (!isOnline || !isInForeground) return;
    socket.connect();
    return () => {
      socket.disconnect();
      setIsUnreachable(false);
    };
  }, [socket, isOnline, isInForeground]);

  const connection = useMemo(
    () => ({ isUnreachable, reconnect: () => socket.connect() }),
    [isUnreachable, socket],
  );
  return <ServerConnectionContext value={connection}>{children}</ServerConnectionContext>;
}
