import type { RouteName } from '@toile/contract';

import type { Preview } from './preview.ts';
import type { AccountName, Scenario } from './scenario.ts';

interface QueryScreen {
  screen: string;
  account: AccountName;
  /** The request that loads the screen's content. */
  routeName: RouteName;
  openScreen: (preview: Preview) => Promise<unknown>;
  /** Text that is visible once the content has loaded. */
  loadedText: string | RegExp;
}

/** The loaded, loading, error and offline states of a screen that displays one query. */
export function createQueryScenarios(options: QueryScreen): Scenario[] {
  const { screen, account, routeName, openScreen, loadedText } = options;
  async function showContent(preview: Preview): Promise<void> {
    await openScreen(preview);
    await preview.waitForText(loadedText);
  }

  return [
    { screen, account, state: 'default', show: showContent },
    {
      screen,
      account,
      state: 'loading',
      setUp: (preview) => preview.holdRequests(routeName),
      async show(preview) {
        await openScreen(preview);
        await preview.waitForSkeleton();
      },
    },
    {
      screen,
      account,
      state: 'error',
      setUp: (preview) => preview.failRequests(routeName, 'internal_error'),
      async show(preview) {
        await openScreen(preview);
        await preview.waitForText('Try again');
      },
    },
    {
      screen,
      account,
      state: 'offline',
      async show(preview) {
        await showContent(preview);
        await preview.goOffline();
        await preview.waitForText("You're offline");
      },
    },
  ];
}
