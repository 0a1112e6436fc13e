import type { Preview } from '../preview.ts';
import type { Scenario } from '../scenario.ts';

const REPORT = { screen: 'content-report', account: 'customer' } as const;

async function chooseStoreAction(preview: Preview, label: string): Promise<void> {
  await preview.pressButton('Maison Verte');
  await preview.pressButton('More options');
  await preview.pressButton(label);
}

async function startReport(preview: Preview): Promise<void> {
  await chooseStoreAction(preview, 'Report store');
  await preview.findControl('radio', /Copied work/).click();
}

export const scenarios: Scenario[] = [
  { ...REPORT, state: 'default', show: startReport },
  {
    ...REPORT,
    state: 'invalid',
    async show(preview) {
      await chooseStoreAction(preview, 'Report store');
      await preview.pressButton('Send report');
      await preview.waitForText('Choose a reason');
    },
  },
  {
    ...REPORT,
    state: 'error',
    setUp: (preview) => preview.failRequests('reportContent'),
    async show(preview) {
      await startReport(preview);
      await preview.pressButton('Send report');
      await preview.waitForText("Couldn't connect");
    },
  },
  {
    ...REPORT,
    state: 'offline',
    async show(preview) {
      await startReport(preview);
      await preview.goOffline();
      await preview.waitForText(/You're offline/);
    },
  },
  {
    screen: 'store',
    state: 'block-confirmation',
    account: 'customer',
    async show(preview) {
      await chooseStoreAction(preview, 'Block Maison Verte');
      await preview.waitForText('Block Maison Verte?');
    },
  },
];
