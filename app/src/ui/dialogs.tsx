import {
  type ReactElement,
  type ReactNode,
  createContext,
  use,
  useEffect,
  useMemo,
  useState,
} from 'react';

import { Button } from './button';
import type { IconSource } from './icon';
import { Column } from './layout';
import { MenuRow } from './menu-row';
import type { ConnectionProps } from './offline-reason';
import { Sheet } from './sheet';
import { Text } from './text';

export interface Confirmation {
  /** Names the thing: "Delete Emerald wrap gown?" */
  title: string;
  /** Names the consequence. */
  description: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface MenuAction extends ConnectionProps {
  label: string;
  icon: IconSource;
  description?: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

interface Menu {
  title: string;
  actions: MenuAction[];
}

interface Dialogs {
  /** Resolves to false if the user cancels or dismisses the sheet. */
  askConfirmation(confirmation: Confirmation): Promise<boolean>;
  showMenu(menu: Menu): void;
  /** Closes the menu or confirmation, if one is open. */
  closeDialog(): void;
}

type PendingConfirmation = Confirmation & { resolve: (isConfirmed: boolean) => void };

const DialogContext = createContext<Dialogs | null>(null);

export function useDialogs(): Dialogs {
  const dialogs = use(DialogContext);
  if (!dialogs) throw new Error('useDialogs requires a DialogProvider ancestor');
  return dialogs;
}

interface DialogState {
  menu?: Menu;
  confirmation?: PendingConfirmation;
  /** A closed dialog keeps its content while it animates out. */
  openDialog?: 'menu' | 'confirmation';
}

const DialogStateContext = createContext<DialogState>({});

/** Wraps the `PortalHost`, so that a sheet's content can open dialogs too. */
export function DialogProvider({ children }: { children: ReactNode }): ReactElement {
  const [state, setState] = useState<DialogState>({});
  const dialogs = useMemo<Dialogs>(
    () => ({
      askConfirmation: (confirmation) =>
        new Promise((resolve) =>
          setState((previous) => ({
            ...previous,
            confirmation: { ...confirmation, resolve },
            openDialog: 'confirmation',
          })),
        ),
      showMenu: (menu) => setState((previous) => ({ ...previous, menu, openDialog: 'menu' })),
      closeDialog: () => setState((previous) => ({ ...previous, openDialog: undefined })),
    }),
    [],
  );
  // However a confirmation closes, it is declined. `resolve` has no effect on a confirmed one.
  useEffect(() => {
    if (state.openDialog !== 'confirmation') state.confirmation?.resolve(false);
  }, [state]);

  return (
    <DialogContext value={dialogs}>
      <DialogStateContext value={state}>{children}</DialogStateContext>
    </DialogContext>
  );
}

/** Renders the open dialog. Place it inside the `PortalHost`. */
export function DialogOutlet(): ReactElement {
  const { closeDialog } = useDialogs();
  const { menu, confirmation, openDialog } = use(DialogStateContext);

  function acceptConfirmation(): void {
    confirmation?.resolve(true);
    closeDialog();
  }

  return (
    <>
      {menu && (
        <Sheet isOpen={openDialog === 'menu'} onClose={closeDialog} title={menu.title}>
          <Column>
            {menu.actions.map((action, index) => (
              <MenuRow
                key={action.label}
                {...action}
                hasChevron={false}
                hasDivider={index < menu.actions.length - 1}
                onPress={() => {
                  closeDialog();
                  action.onPress();
                }}
              />
            ))}
          </Column>
        </Sheet>
      )}
      {confirmation && (
        <Sheet
          isOpen={openDialog === 'confirmation'}
          onClose={closeDialog}
          title={confirmation.title}
          footer={
            <>
              <Button
                label={confirmation.confirmLabel}
                variant={confirmation.isDestructive ? 'destructive' : 'primary'}
                onPress={acceptConfirmation}
              />
              <Button
                label={confirmation.cancelLabel ?? 'Cancel'}
                variant="secondary"
                onPress={closeDialog}
              />
            </>
          }
        >
          <Text color="textSecondary">{confirmation.description}</Text>
        </Sheet>
      )}
    </>
  );
}
