import { MILLISECONDS_PER_DAY } from '@toile/contract';

import { requireSuccess } from './factories.ts';

export function advanceTimeAndRunJobs(server, durationMs) {
  server.clock.advanceBy(durationMs);
  return server.runJobs();
}

/** Moves the clock in steps shorter than a session's lifetime, renewing the sessions of `users`. */
export async function advanceDays(server, dayCount, users) {
  for (let remainingCount = dayCount; remainingCount > 0; remainingCount -= 20) {
    server.clock.advanceBy(Math.min(remainingCount, 20) * MILLISECONDS_PER_DAY);
    await Promise.all(users.map((user) => requireSuccess(user.get('/me'))));
  }
}
