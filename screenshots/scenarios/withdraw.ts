import { type Withdrawal, addDays } from '@toile/contract';

import type { Preview } from '../preview.ts';
import type { Scenario } from '../scenario.ts';
import { createQueryScenarios } from '../state-scenarios.ts';

function openWithdraw(preview: Preview): Promise<void> {
  return preview.pressButton('Withdraw');
}

function createPendingScenario(status: Withdrawal['status'], expectedText: string): Scenario {
  const createdAt = new Date().toISOString();
  const expectedAt = addDays(new Date(), 12).toISOString();
  return {
    screen: 'withdraw',
    state: status,
    account: 'designer',
    async setUp(preview) {
      await preview.editResponse('getBalance', (balance) => ({
        ...balance,
        hasPendingWithdrawal: true,
      }));
      await preview.editResponse('listWithdrawals', (page) => ({
        ...page,
        items: page.items.map((withdrawal, index) =>
          index === 0 ? { ...withdrawal, status, createdAt, expectedAt } : withdrawal,
        ),
      }));
    },
    async show(preview) {
      await openWithdraw(preview);
      await preview.waitForText(expectedText);
    },
  };
}

export const scenarios: Scenario[] = [
  ...createQueryScenarios({
    screen: 'withdraw',
    account: 'designer',
    routeName: 'getBalance',
    openScreen: openWithdraw,
    loadedText: 'Rejected',
  }),
  createPendingScenario('requested', 'Requested'),
  createPendingScenario('processing', 'Processing'),
  {
    screen: 'withdraw',
    state: 'exceeds-balance',
    account: 'designer',
    async show(preview) {
      await openWithdraw(preview);
      await preview.fillField('Amount', '15,000');
      await preview.pressButton('Request withdrawal');
      await preview.waitForText('Exceeds available balance');
    },
  },
  {
    screen: 'withdraw',
    state: 'full-amount',
    account: 'designer',
    async show(preview) {
      await openWithdraw(preview);
      await preview.pressButton('Use all');
      await preview.waitForText(/^This would be paid later/);
    },
  },
  {
    screen: 'withdraw',
    state: 'failure',
    account: 'designer',
    setUp: (preview) => preview.failRequests('requestWithdrawal'),
    async show(preview) {
      await openWithdraw(preview);
      await preview.fillField('Amount', '200');
      await preview.pressButton('Request withdrawal');
      await preview.waitForText("Couldn't connect");
    },
  },
  {
    screen: 'withdraw',
    state: 'negative-balance',
    account: 'designer',
    setUp: (preview) =>
      preview.editResponse('getBalance', (balance) => ({
        ...balance,
        availableMinor: -14_850,
        payableMinor: 0,
      })),
    async show(preview) {
      await openWithdraw(preview);
      await preview.waitForText(/^A refund took your balance/);
    },
  },
  {
    screen: 'withdraw',
    state: 'new-store',
    account: 'newDesigner',
    async show(preview) {
      await openWithdraw(preview);
      await preview.waitForText('No withdrawals yet.');
    },
  },
  {
    screen: 'withdraw',
    state: 'payments-unavailable',
    account: 'designer',
    setUp: (preview) =>
      preview.editResponse('getSettings', (settings) => ({
        ...settings,
        arePaymentsAvailable: false,
      })),
    async show(preview) {
      await openWithdraw(preview);
      await preview.waitForText(/^Payments are unavailable/);
    },
  },
];
