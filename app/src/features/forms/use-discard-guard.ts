import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useDialogs } from '../../ui';
import { useAppNavigation } from '../navigation/screen-params';

const DISCARD_CONFIRMATION = {
  title: 'Discard your changes?',
  description: "What you've entered here hasn't been saved.",
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/** Asks before leaving a screen with edits. Call the returned `allowLeaving` once they are saved. */
export function useDiscardGuard(hasUnsavedChanges: boolean): () => void {
  const navigation = useAppNavigation();
  const { askConfirmation } = useDialogs();
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isLeavingAllowedRef.current || (await askConfirmation(DISCARD_CONFIRMATION))) {
      navigation.dispatch(data.action);
    }
  });
  return function allowLeaving() {
    isLeavingAllowedRef.current = true;
  };
}
