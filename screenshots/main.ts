// Usage: npm run screenshots -- [PATTERN] [--size 320x568] [--long-text] [--large-text]
//   [--photo-directory DIR] [--reuse-data] [--output-directory DIR]
import { existsSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { chromium } from 'playwright-core';

import { captureScenario } from './capture-scenario.ts';
import { getScenarioName, loadScenarios } from './load-scenarios.ts';
import { startPreviewServer } from './preview-server.ts';
import { exitWithError } from '../server/src/run-server.ts';

const PARALLEL_PAGE_COUNT = 4;
const CHROMIUM_ARGUMENTS = ['--disable-gpu', '--disable-quic', '--font-render-hinting=none'];

function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const executablePath =
    process.env.CHROMIUM_PATH ??
    directories.map((directory) => path.join(directory, 'chromium')).find(existsSync);
  if (!executablePath) throw new Error('chromium is not on PATH. Install it or set CHROMIUM_PATH.');
  return executablePath;
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      size: { type: 'string', default: '390x844' },
      'long-text': { type: 'boolean', default: false },
      'large-text': { type: 'boolean', default: false },
      'photo-directory': { type: 'string' },
      'output-directory': { type: 'string', default: path.join(import.meta.dirname, 'output') },
      'reuse-data': { type: 'boolean', default: false },
    },
  });
  const [width = 0, height = 0] = values.size.split('x').map(Number);
  const options = {
    outputDirectory: values['output-directory'],
    viewport: { width, height },
    hasLongText: values['long-text'],
    hasLargeText: values['large-text'],
  };
  const pattern = new RegExp(positionals[0] ?? '');
  const queue = (await loadScenarios()).filter((scenario) =>
    pattern.test(getScenarioName(scenario)),
  );
  const scenarioCount = queue.length;
  if (scenarioCount === 0) throw new Error(`No <screen>--<state> matches ${pattern}`);

  const executablePath = findChromium();
  const server = await startPreviewServer({
    reusesData: values['reuse-data'],
    photoDirectory: values['photo-directory'],
  });
  const browser = await chromium.launch({ executablePath, args: CHROMIUM_ARGUMENTS });
  let failureCount = 0;

  async function drainQueue(): Promise<void> {
    for (let scenario = queue.shift(); scenario; scenario = queue.shift()) {
      const name = getScenarioName(scenario);
      await captureScenario(browser, server, options, scenario).catch((error: Error) => {
        failureCount += 1;
        console.error(`${name} failed: ${error.message}`);
      });
    }
  }
  await Promise.all(Array.from({ length: PARALLEL_PAGE_COUNT }, drainQueue));
  await browser.close();
  await server.close();

  console.log(
    `${scenarioCount - failureCount} of ${scenarioCount} scenarios are in ${options.outputDirectory}`,
  );
  if (failureCount > 0) process.exitCode = 1;
}

await main().catch(exitWithError);
