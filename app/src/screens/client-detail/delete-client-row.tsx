import type { Client } from '@toile/contract';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { useApiMutation } from '../../api/use-api-mutation';
import { useWriteGuard } from '../../features/forms/use-write-guard';
import { useAppNavigation } from '../../features/navigation/screen-params';
import { MenuRow, playSuccessHaptic, useDialogs } from '../../ui';

export function DeleteClientRow({ client }: { client: Client }): ReactElement {
  const navigation = useAppNavigation();
  const { askConfirmation } = useDialogs();
  const { showError } = useWriteGuard();
  const deleteClient = useApiMutation('deleteClient', {
    invalidatedRoutes: ['listClients'],
    onSuccess: playSuccessHaptic,
    onError: showError,
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: `Delete ${client.name}?`,
      description: "Your notes and their measurements are deleted too. This can't be undone.",
      confirmLabel: 'Delete client',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deleteClient.mutate({ params: { id: client.id } }, { onSuccess: () => navigation.goBack() });
  }

  return (
    <MenuRow
      icon={Trash}
      label="Delete client"
      isDestructive
      hasChevron={false}
      isDisabled={deleteClient.isPending}
      requiresConnection
      onPress={confirmDeletion}
    />
  );
}
