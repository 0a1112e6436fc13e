import type { ReactElement, ReactNode } from 'react';

import { DialogOutlet, DialogProvider } from './dialogs';
import { PortalHost } from './portal';
import { ToastProvider } from './toast';

/** Everything that draws above the screens: sheets, dialogs and, on top, toasts. */
export function OverlayProvider({ children }: { children: ReactNode }): ReactElement {
  return (
    <ToastProvider>
      <DialogProvider>
        <PortalHost>
          {children}
          <DialogOutlet />
        </PortalHost>
      </DialogProvider>
    </ToastProvider>
  );
}
