import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import { expect, test } from 'vitest';

import { configSchema, parseConfig } from '../../src/config.ts';
import { REQUIRED_VARIABLES } from '../support/production-process.ts';

const VARIABLE_NAMES = Object.keys(configSchema.shape);

function readProjectFile(filePath) {
  return readFileSync(new URL(`../../../${filePath}`, import.meta.url), 'utf8');
}

test('names every missing variable at once', () => {
  expect(() => parseConfig({ SMTP_HOST: '' })).toThrow(
    [
      'MONGODB_URL: Required',
      'MEDIA_DIRECTORY: Required',
      'SIGN_IN_CODE_SECRET: Required',
      'SMTP_HOST: Required',
      'MAIL_FROM: Required',
      'SUPPORT_EMAIL: Required',
    ].join('\n  '),
  );
});

test.each([
  ['MONGODB_URL', 'mongodb://127.0.0.1:27017'],
  ['SIGN_IN_CODE_SECRET', 'short'],
  ['PORT', 'eighty'],
  ['TRUSTED_PROXIES', '127.0.0.1, true'],
  ['RATE_LIMIT_MESSAGES', '0'],
  ['LOG_LEVEL', 'verbose'],
])('names %s when it is "%s"', (name, value) => {
  expect(() => parseConfig({ ...REQUIRED_VARIABLES, [name]: value })).toThrow(`${name}: `);
});

test.each([
  ['PAYMENT_CALLBACK_SECRET', 'PAYMENT_PROVIDER_MODULE'],
  ['SMTP_PASSWORD', 'SMTP_USER'],
])('requires %s with %s', (requiredName, name) => {
  expect(() => parseConfig({ ...REQUIRED_VARIABLES, [name]: 'value' })).toThrow(
    `${requiredName}: Required when ${name} is set`,
  );
});

test('lists exactly the variables of the schema in .env.example', () => {
  const example = parseEnv(readProjectFile('.env.example'));

  expect(Object.keys(example).toSorted()).toEqual(VARIABLE_NAMES.toSorted());
});

test('shows the default of each optional variable in .env.example', () => {
  const example = parseEnv(readProjectFile('.env.example'));

  expect(parseConfig({ ...example, ...REQUIRED_VARIABLES })).toEqual(
    parseConfig(REQUIRED_VARIABLES),
  );
});

test('documents every variable', () => {
  const page = readProjectFile('docs/configuration.md');

  expect(VARIABLE_NAMES.filter((name) => !page.includes(`\`${name}\``))).toEqual([]);
});
