import type { DeletionBlocker } from '@toile/contract';
import { Fragment, type ReactElement } from 'react';

import { useAppNavigation } from '../../features/navigation/screen-params';
import { useCurrentUser } from '../../features/session/session-context';
import { useSwitchMode } from '../../features/session/use-switch-mode';
import { Button, Card, Column, Divider, Row, Text } from '../../ui';

type Destination = 'customerProjects' | 'storeProjects' | 'withdrawals';

interface BlockerText {
  title: string;
  description: string;
  destinations: Destination[];
}

const BLOCKER_TEXTS: Record<DeletionBlocker, BlockerText> = {
  open_order: {
    title: 'A project is still open',
    description: 'It has to be completed or cancelled first.',
    destinations: ['customerProjects', 'storeProjects'],
  },
  open_problem_report: {
    title: 'A problem report is open',
    description: 'It has to be resolved first.',
    destinations: ['customerProjects', 'storeProjects'],
  },
  pending_checkout: {
    title: 'A payment is being confirmed',
    description: "Wait for the bank's answer. It then becomes a project or is declined.",
    destinations: ['customerProjects'],
  },
  pending_refund: {
    title: 'A refund is on its way',
    description: 'Wait until the project shows it as refunded.',
    destinations: ['customerProjects', 'storeProjects'],
  },
  pending_withdrawal: {
    title: 'A withdrawal is in progress',
    description: 'Wait until it has been paid.',
    destinations: ['withdrawals'],
  },
  withdrawable_balance: {
    title: 'You have money to withdraw',
    description: "Withdraw your store's balance so that you don't lose it.",
    destinations: ['withdrawals'],
  },
};

/** Each reason why the account cannot be deleted, with the screens that resolve it. */
export function BlockerList({ blockers }: { blockers: DeletionBlocker[] }): ReactElement {
  const navigation = useAppNavigation();
  const { mode, storeId } = useCurrentUser();
  const switchMode = useSwitchMode();

  function openCustomerProjects(): void {
    if (mode === 'designer') switchMode('customer');
    navigation.popTo('Tabs', { screen: 'Projects' });
  }

  const actions: Record<Destination, { label: string; onPress: () => void }> = {
    customerProjects: { label: 'My projects', onPress: openCustomerProjects },
    storeProjects: { label: 'Store projects', onPress: () => navigation.navigate('AllProjects') },
    withdrawals: { label: 'Withdrawals', onPress: () => navigation.navigate('Withdraw') },
  };

  return (
    <Card gap="lg">
      {blockers.map((blocker, index) => {
        const { title, description, destinations } = BLOCKER_TEXTS[blocker];
        return (
          <Fragment key={blocker}>
            {index > 0 && <Divider />}
            <Column gap="md">
              <Column>
                <Text variant="bodyStrong">{title}</Text>
                <Text variant="caption" color="textSecondary">
                  {description}
                </Text>
              </Column>
              <Row gap="sm" isWrapping>
                {destinations
                  .filter((destination) => storeId !== null || destination === 'customerProjects')
                  .map((destination) => (
                    <Button
                      key={destination}
                      variant="secondary"
                      isSmall
                      {...actions[destination]}
                    />
                  ))}
              </Row>
            </Column>
          </Fragment>
        );
      })}
    </Card>
  );
}
