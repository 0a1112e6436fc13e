import { createContext, use } from 'react';

/** The text that explains a disabled write while the phone is offline; otherwise undefined. */
export const OfflineReasonContext = createContext<string | undefined>(undefined);

export interface ConnectionProps {
  /** Disables the control while the phone is offline. For a control that writes. */
  requiresConnection?: boolean;
}

/** Undefined unless the control has to be disabled. */
export function useOfflineReason(requiresConnection: boolean | undefined): string | undefined {
  // `use` may be conditional, so other controls do not re-render when the connection changes.
  return requiresConnection ? use(OfflineReasonContext) : undefined;
}
