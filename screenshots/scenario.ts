import type { Preview } from './preview.ts';

/** `customer` and `designer` are the seeded accounts; the others are created empty. */
export type AccountName = 'customer' | 'designer' | 'newUser' | 'newCustomer' | 'newDesigner';

export interface Scenario {
  /** The screen's directory in `app/src/screens`. */
  screen: string;
  state: string;
  /** Signed out if absent. */
  account?: AccountName;
  /** Runs before the app loads, to intercept its first requests. */
  setUp?: (preview: Preview) => Promise<unknown>;
  /** Operates the app until it shows the state, and waits for something that proves it does. */
  show: (preview: Preview) => Promise<unknown>;
}
