import { vi } from 'vitest';

/** Returns a function that runs, at once, the latest timeout that was set for `delayMs`. */
export function spyOnTimeouts() {
  const setTimeoutSpy = vi.spyOn(globalThis, 'setTimeout');
  return function expireTimeout(delayMs) {
    const callIndex = setTimeoutSpy.mock.calls.findLastIndex((call) => call[1] === delayMs);
    if (callIndex === -1) throw new Error(`No timeout was set for delayMs ${delayMs}`);
    const [callback] = setTimeoutSpy.mock.calls[callIndex];
    clearTimeout(setTimeoutSpy.mock.results[callIndex].value);
    callback();
  };
}
