import { afterEach, beforeEach } from '@jest/globals';
import { configure } from '@testing-library/react-native';

import { releaseHeldResponses, resetNetwork } from './test-network';
import { server } from './test-server';

configure({ asyncUtilTimeout: 15_000 });

// The query persister's throttle timer cannot be cancelled, and must not keep a worker alive.
const startTimer = setTimeout;
globalThis.setTimeout = (...args) => startTimer(...args).unref();

beforeEach(async () => {
  // Responses from the real server update the app outside `act`, as they do on a phone.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  resetNetwork();
  await server.reset();
});

afterEach(releaseHeldResponses);
