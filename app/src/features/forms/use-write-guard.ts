import { onlineManager } from '@tanstack/react-query';

import { OFFLINE_TITLE, describeError } from '../../api/error-text';
import { useToast } from '../../ui';

interface WriteGuard {
  /**
   * Runs `write` if the phone is online, and otherwise says "You're offline". For a control that
   * also shows a state, such as a save icon; any other sets `requiresConnection`.
   */
  runIfOnline(write: () => unknown): void;
  showError(error: unknown): void;
}

/** For a write with no `SubmitButton` to carry its messages, such as an icon or a menu action. */
export function useWriteGuard(): WriteGuard {
  const showToast = useToast();
  return {
    runIfOnline(write) {
      if (onlineManager.isOnline()) write();
      else showToast({ message: OFFLINE_TITLE });
    },
    showError(error) {
      const { title, description } = describeError(error);
      showToast({ message: `${title}. ${description}` });
    },
  };
}
