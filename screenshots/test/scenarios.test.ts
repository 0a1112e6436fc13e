import { readdir } from 'node:fs/promises';

import { expect, test } from 'vitest';

import { getScenarioName, loadScenarios } from '../load-scenarios.ts';

const scenarios = await loadScenarios();

test('the scenarios cover exactly the screens of the app', async () => {
  const screenNames = await readdir(new URL('../../app/src/screens', import.meta.url));

  expect(new Set(scenarios.map(({ screen }) => screen))).toEqual(new Set(screenNames));
});

test('no two scenarios write the same file', () => {
  const names = scenarios.map(getScenarioName);

  expect(names.filter((name, index) => names.indexOf(name) !== index)).toEqual([]);
});
