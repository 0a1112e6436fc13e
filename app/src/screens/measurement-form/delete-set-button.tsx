import type { MeasurementSet } from '@toile/contract';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { useApiMutation } from '../../api/use-api-mutation';
import { useWriteGuard } from '../../features/forms/use-write-guard';
import { MEASUREMENT_SET_ROUTES } from '../../features/measurements/measurement-set-cache';
import { IconButton, useDialogs } from '../../ui';

interface DeleteSetButtonProps {
  set: MeasurementSet;
  onDeleted: () => void;
}

export function DeleteSetButton({ set, onDeleted }: DeleteSetButtonProps): ReactElement {
  const { askConfirmation } = useDialogs();
  const { showError } = useWriteGuard();
  const deleteSet = useApiMutation('deleteMeasurementSet', {
    invalidatedRoutes: MEASUREMENT_SET_ROUTES,
    onError: showError,
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: `Delete “${set.label}”?`,
      description: set.clientId
        ? "This can't be undone. Any other sets that you took for this client are kept."
        : "This can't be undone. Projects keep the measurements they were ordered with.",
      confirmLabel: 'Delete measurements',
      isDestructive: true,
    });
    if (isConfirmed) deleteSet.mutate({ params: { id: set.id } }, { onSuccess: onDeleted });
  }

  return (
    <IconButton
      icon={Trash}
      label="Delete set"
      isDisabled={deleteSet.isPending}
      requiresConnection
      onPress={confirmDeletion}
    />
  );
}
