type RunTask = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs at most `maxRunningCount` tasks at once, in order of arrival. */
export function createConcurrencyLimiter(maxRunningCount: number): RunTask {
  const queue: (() => void)[] = [];
  let runningCount = 0;

  return async (task) => {
    if (runningCount < maxRunningCount) runningCount++;
    else await new Promise<void>((resolve) => queue.push(resolve));
    try {
      return await task();
    } finally {
      // A queued task takes over the slot, so runningCount stays the same.
      const startNextTask = queue.shift();
      if (startNextTask) startNextTask();
      else runningCount--;
    }
  };
}
