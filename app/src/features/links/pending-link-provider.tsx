import { type ReactElement, type ReactNode, createContext, use, useEffect, useState } from 'react';

import { type LinkTarget, parseLink } from './link-format';
import { useDeviceServices } from '../../services/device-services';

type PendingLinkState = [LinkTarget | null, (link: LinkTarget | null) => void];

const PendingLinkContext = createContext<PendingLinkState | null>(null);

export function usePendingLink(): PendingLinkState {
  const state = use(PendingLinkContext);
  if (!state) throw new Error('usePendingLink requires a PendingLinkProvider ancestor');
  return state;
}

/**
 * Holds the last valid link until `useDeepLinks` opens it. It must outlive sessions and crashes: a
 * link then survives sign-in, and the launch link is read only once.
 */
export function PendingLinkProvider({ children }: { children: ReactNode }): ReactElement {
  const { system } = useDeviceServices();
  const [pendingLink, setPendingLink] = useState<LinkTarget | null>(null);

  useEffect(() => {
    function receiveUrl(url: string | null): void {
      const link = url && parseLink(url);
      if (link) setPendingLink(link);
    }
    void system.getInitialLink().then(receiveUrl);
    return system.subscribeToLinks(receiveUrl);
  }, [system]);

  return <PendingLinkContext value={[pendingLink, setPendingLink]}>{children}</PendingLinkContext>;
}
