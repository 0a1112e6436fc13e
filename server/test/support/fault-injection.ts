// Each function affects the next call of `target[methodName]`, on a provider or a collection.
import { vi } from 'vitest';

/** The call fails without effect. Returns the spy. */
export function failNextCall(target, methodName) {
  return vi.spyOn(target, methodName).mockRejectedValueOnce(new Error('Connection refused'));
}

/** The call takes effect, but its caller gets an error. */
export function dropNextResponse(target, methodName) {
  const callMethod = target[methodName].bind(target);
  vi.spyOn(target, methodName).mockImplementationOnce(async (...parameters) => {
    await callMethod(...parameters);
    throw new Error('Connection reset');
  });
}

/** The call waits, before it takes effect, until `resume()`. */
export function pauseNextCall(target, methodName) {
  const callMethod = target[methodName].bind(target);
  const started = Promise.withResolvers();
  const resumed = Promise.withResolvers();
  vi.spyOn(target, methodName).mockImplementationOnce(async (...parameters) => {
    started.resolve();
    await resumed.promise;
    return callMethod(...parameters);
  });
  return { startedPromise: started.promise, resume: resumed.resolve };
}
