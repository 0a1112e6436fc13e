import { setImmediate } from 'node:timers/promises';

import { expect, test } from 'vitest';

import { createConcurrencyLimiter } from '../../src/modules/media/concurrency-limiter.ts';

test('runs at most maxRunningCount tasks at once', async () => {
  const runTask = createConcurrencyLimiter(2);
  let runningCount = 0;
  async function getRunningCountAtStart() {
    const countAtStart = ++runningCount;
    await setImmediate();
    runningCount--;
    return countAtStart;
  }

  const counts = await Promise.all(
    Array.from({ length: 6 }, () => runTask(getRunningCountAtStart)),
  );

  expect(Math.max(...counts)).toBe(2);
});

test('runs a queued task after the running one fails', async () => {
  const runTask = createConcurrencyLimiter(1);

  const results = await Promise.allSettled([
    runTask(() => Promise.reject(new Error('Task failed'))),
    runTask(async () => 'done'),
  ]);

  expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
});
