import { useWriteGuard } from '../../features/forms/use-write-guard';
import { useDialogs } from '../../ui';

type Confirmation = Parameters<ReturnType<typeof useDialogs>['askConfirmation']>[0];

/** Returns `confirmWrite`, which runs `write` if the phone is online and the user agrees. */
export function useConfirmedWrite(): (confirmation: Confirmation, write: () => void) => void {
  const { askConfirmation } = useDialogs();
  const { runIfOnline } = useWriteGuard();
  return (confirmation, write) =>
    runIfOnline(async () => {
      if (await askConfirmation(confirmation)) write();
    });
}
