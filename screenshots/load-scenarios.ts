import { readdir } from 'node:fs/promises';
import path from 'node:path';

import type { Scenario } from './scenario.ts';

const SCENARIO_DIRECTORY = path.join(import.meta.dirname, 'scenarios');

/** The `scenarios` export of every file in the scenarios directory. */
export async function loadScenarios(): Promise<Scenario[]> {
  const fileNames = await readdir(SCENARIO_DIRECTORY);
  const modules: { scenarios: Scenario[] }[] = await Promise.all(
    fileNames.map((fileName) => import(path.join(SCENARIO_DIRECTORY, fileName))),
  );
  return modules.flatMap(({ scenarios }) => scenarios);
}

export function getScenarioName({ screen, state }: Scenario): string {
  return `${screen}--${state}`;
}
