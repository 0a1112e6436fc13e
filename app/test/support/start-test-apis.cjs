const { fork } = require('node:child_process');
const { once } = require('node:events');

const ENTRY_POINT = require.resolve('../../../server/test/support/app-test-api.ts');

async function startTestApi() {
  const child = fork(ENTRY_POINT, { execArgv: [] });
  const [message] = await Promise.race([once(child, 'message'), once(child, 'exit')]);
  if (!message?.baseUrl) throw new Error('The test API did not start; its message is above');
  return { child, baseUrl: message.baseUrl };
}

/** Starts one API process, with its own database, for each Jest worker. */
module.exports = async function startTestApis({ maxWorkers }) {
  globalThis.testApis = await Promise.all(Array.from({ length: maxWorkers }, startTestApi));
  process.env.TEST_API_URLS = globalThis.testApis.map(({ baseUrl }) => baseUrl).join(' ');
};
