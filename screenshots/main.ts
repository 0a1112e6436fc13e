// Usage: npm run screenshots -- [PATTERN] [--size 320x568] [--long-text] [--large-text]
//   [--photo-directory DIR] [--reuse-data] [--output-directory DIR]
import path from 'node:path';
import { parseArgs } from 'node:util';

import { launchBrowser } from './browser.ts';
import { captureScenario } from './capture-scenario.ts';
import { getScenarioName, loadScenarios } from './load-scenarios.ts';
import { startPreviewServer } from './preview-server.ts';
import { exitWithError } from '../server/src/run-server.ts';

const PARALLEL_PAGE_COUNT = 4;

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

  const browser = await launchBrowser();
  const server = await startPreviewServer({
    reusesData: values['reuse-data'],
    photoDirectory: values['photo-directory'],
  });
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
