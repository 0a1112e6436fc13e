import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { usePushSettings } from './use-push-settings';
import { useApiClient } from '../../api/api-context';
import { useDeviceServices } from '../../services/device-services';

const QUERY_NAME = 'pushRegistration';

/** Keeps the session's push token on the server in line with the phone's settings. */
export function usePushRegistration(): void {
  const { push } = useDeviceServices();
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const { settings } = usePushSettings();
  const isTurnedOn = settings?.preference !== 'off';

  /** Repeats if the token changed during the request, since that change restarts nothing. */
  async function registerToken(token: string): Promise<void> {
    await apiClient.request('registerPushToken', { body: { token } });
    const currentToken = await push.getToken();
    if (currentToken !== token) await registerToken(currentToken);
  }

  // A query, so that a failure is repeated on reconnecting or returning to the foreground.
  useQuery({
    queryKey: [QUERY_NAME, isTurnedOn],
    enabled: settings?.permission === 'granted',
    staleTime: Infinity,
    gcTime: 0,
    async queryFn() {
      await (isTurnedOn
        ? registerToken(await push.getToken())
        : apiClient.request('unregisterPushToken', {}));
      return isTurnedOn;
    },
  });

  useEffect(
    () =>
      push.subscribeToTokenChanges(() => {
        // `getToken` itself emits this event, so a registration in flight must not be restarted.
        void queryClient.invalidateQueries({ queryKey: [QUERY_NAME] }, { cancelRefetch: false });
      }),
    [push, queryClient],
  );
}
