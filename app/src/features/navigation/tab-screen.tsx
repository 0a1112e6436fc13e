import type { ReactElement, ReactNode } from 'react';

import { Screen, TabHeader } from '../../ui';
import { InboxButton } from '../chat/inbox-button';

interface TabScreenProps {
  title: string;
  isWordmark?: boolean;
  /** Header actions, before the inbox button. */
  actions?: ReactNode;
  children: ReactNode;
}

/** The frame of a tab's root screen. */
export function TabScreen({ title, isWordmark, actions, children }: TabScreenProps): ReactElement {
  return (
    <Screen>
      <TabHeader title={title} isWordmark={isWordmark}>
        {actions}
        <InboxButton />
      </TabHeader>
      {children}
    </Screen>
  );
}
