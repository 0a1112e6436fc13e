import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { vi } from 'vitest';

import { connectToApi } from '../support/api-client.ts';
import { startApiProcess } from '../support/api-process.ts';

const PROCESS_COUNT = 2;
const REQUEST_TIMEOUT_MS = 30_000;
const RATE_LIMITS = {
  RATE_LIMIT_CHECKOUTS: '100000',
  RATE_LIMIT_MESSAGES: '100000',
  RATE_LIMIT_WRITES: '100000',
};

export const RETRY_OPTIONS = { timeout: 90_000, interval: 200 };

function fetchWithTimeout(url, options) {
  return fetch(url, { ...options, signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
}

/**
 * Two API processes that act as one `server`. A request goes to the running processes in turn, and
 * resolves with status 0 if its connection fails.
 */
export async function startApiCluster(resources, databaseUrl) {
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'toile-faults-'));
  resources.defer(() => rm(mediaDirectory, { recursive: true }));
  const apiProcesses = [];
  const statistics = { killCount: 0, crashCount: 0, interruptedRequestCount: 0, status500Count: 0 };
  let requestCount = 0;

  async function startProcess(index) {
    const options = { databaseUrl, mediaDirectory, environment: RATE_LIMITS };
    apiProcesses[index] = await startApiProcess(options);
  }

  async function killProcess(index) {
    apiProcesses[index].killTime = Date.now();
    const exitCode = await apiProcesses[index].stop('SIGKILL');
    // A process that was still running ends by the signal, with no exit code.
    if (exitCode !== null) statistics.crashCount += 1;
  }

  function selectProcess() {
    const runningProcesses = apiProcesses.filter(({ killTime }) => !killTime);
    requestCount += 1;
    return runningProcesses[requestCount % runningProcesses.length];
  }

  async function sendRequest(request) {
    const apiProcess = await vi.waitUntil(selectProcess, RETRY_OPTIONS);
    try {
      const response = await connectToApi(apiProcess.baseUrl, fetchWithTimeout).sendRequest(
        request,
      );
      if (response.status === 500) statistics.status500Count += 1;
      return { ...response, apiProcess };
    } catch {
      statistics.interruptedRequestCount += 1;
      return { status: 0 };
    }
  }

  for (let index = 0; index < PROCESS_COUNT; index += 1) {
    await startProcess(index);
    resources.defer(() => killProcess(index));
  }
  return {
    apiProcesses,
    statistics,
    sendRequest,
    async restartProcess(index) {
      await killProcess(index);
      statistics.killCount += 1;
      await startProcess(index);
    },
  };
}

function isDefiniteResponse({ status }) {
  return status > 0 && status < 500;
}

/** Repeats a request, as the app does, until it gets a response that is not a server failure. */
export function retryRequest(sendRequest) {
  return vi.waitUntil(async () => {
    const response = await sendRequest();
    return isDefiniteResponse(response) && response;
  }, RETRY_OPTIONS);
}
