import { format } from 'node:util';

import { afterEach, beforeEach, expect } from '@jest/globals';
import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

import { releaseHeldResponses, resetNetwork } from './test-network';
import { server } from './test-server';

configure({ asyncUtilTimeout: 15_000 });

// The query persister's throttle timer cannot be cancelled, and must not keep a worker alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout,
  setInterval,
  clearInterval,
});

const warnings = [];
console.warn = console.error = (...args) => warnings.push(format(...args));

beforeEach(async () => {
  // Responses from the real server update the app outside `act`, as they do on a phone.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  resetNetwork();
  await server.reset();
});

afterEach(() => {
  releaseHeldResponses();
  expect(warnings.splice(0)).toEqual([]);
});
