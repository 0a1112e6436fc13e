import { useDiscardGuard } from './use-discard-guard';
import { playSuccessHaptic } from '../../ui';
import { useAppNavigation } from '../navigation/screen-params';

/** A `useDiscardGuard` for a form that goes back once saved. Call the returned `closeForm` then. */
export function useCloseForm(hasUnsavedChanges: boolean): () => void {
  const navigation = useAppNavigation();
  const allowLeaving = useDiscardGuard(hasUnsavedChanges);
  return function closeForm() {
    playSuccessHaptic();
    allowLeaving();
    // The user may have left while the request was in flight.
    if (navigation.isFocused()) navigation.goBack();
  };
}
