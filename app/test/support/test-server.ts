import { connectToApi } from '../../../server/test/support/api-client.ts';
import { requireSuccess } from '../../../server/test/support/factories.ts';

export * from '../../../server/test/support/factories.ts';

const baseUrl = process.env.TEST_API_URLS.split(' ')[process.env.JEST_WORKER_ID - 1];
// The unpatched `fetch`, so that a test's setup still works while the app's requests are failing.
const api = connectToApi(baseUrl, fetch);

function createCommand(name) {
  return async (...args) => {
    const request = api.sendRequest({ method: 'POST', url: `/test/${name}`, body: args });
    const body = await requireSuccess(
      request.then((response) => ({ ...response, ...response.body })),
    );
    return body.result;
  };
}

/** This worker's API process. The factories take it as their `server`. Jobs run only on request. */
export const server = {
  ...api,
  reset: createCommand('reset'),
  advanceClock: createCommand('advanceClock'),
  runJobs: createCommand('runJobs'),
  setMailAvailable: createCommand('setMailAvailable'),
  /** `(collectionName, filter, update)`, as staff would in the database console. */
  updateDocuments: createCommand('updateDocuments'),
  findDocuments: createCommand('findDocuments'),
};
