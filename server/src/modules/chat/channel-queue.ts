const lastTasksByChannelId = new Map<string, Promise<unknown>>();

/**
 * Runs this process's tasks for one channel one at a time. The unique index keeps sequence numbers
 * correct without it, but n concurrent sends would then make on the order of n² insert attempts.
 */
export async function enqueueChannelTask<Result>(
  channelId: string,
  runTask: () => Promise<Result>,
): Promise<Result> {
  const previousTask = lastTasksByChannelId.get(channelId) ?? Promise.resolve();
  const task = previousTask.then(runTask, runTask);
  lastTasksByChannelId.set(channelId, task);
  try {
    return await task;
  } finally {
    if (lastTasksByChannelId.get(channelId) === task) lastTasksByChannelId.delete(channelId);
  }
}
