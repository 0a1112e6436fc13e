// Rewrites the part of docs/api.md that follows GENERATED_MARKER from the route table.
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import {
  ERROR_STATUS_CODES,
  type Route,
  SOCKET_CLOSE_CODES,
  clientEventSchema,
  routes,
  serverEventSchema,
} from '@toile/contract';
import { format, resolveConfig } from 'prettier';

import { NAMED_SCHEMAS, formatDefinition, formatSchema } from './format-schema.ts';
import { ROOT_DIRECTORY } from './paths.ts';

export const API_REFERENCE_PATH = path.join(ROOT_DIRECTORY, 'docs/api.md');
const GENERATED_MARKER = '<!-- `npm run docs:api` generates the rest of this file. -->';

function formatRoute(route: Route): string {
  const schemaLines = [
    ['Query', route.query],
    ['Body', route.body],
    ['Response', route.response],
  ] as const;
  // An `Id` is the default, so only other path parameters are listed.
  const paramsText = route.params && formatSchema(route.params);
  const detailLines = [
    route.idempotencyKey && `\`Idempotency-Key\`: ${route.idempotencyKey}`,
    paramsText?.includes('"') && `Path: \`${paramsText}\``,
    ...schemaLines.map(([label, schema]) => schema && `${label}: \`${formatSchema(schema)}\``),
  ].filter(Boolean);
  return [
    `- **\`${route.method} ${route.path}\`**${route.isPublic ? ' (public)' : ''} ${route.summary}`,
    ...detailLines.map((line) => `  - ${line}`),
  ].join('\n');
}

function formatRouteSections(): string[] {
  const routesByPrefix = Map.groupBy<string, Route>(
    Object.values(routes),
    (route) => `/${route.path.split('/')[1]}`,
  );
  return [...routesByPrefix]
    .toSorted(([left], [right]) => left.localeCompare(right, 'en'))
    .map(([prefix, group]) => `### ${prefix}\n\n${group.map(formatRoute).join('\n')}`);
}

function formatErrorCodes(): string {
  const entriesByStatus = Map.groupBy(Object.entries(ERROR_STATUS_CODES), ([, status]) => status);
  return [...entriesByStatus]
    .map(([status, entries]) => `- ${status}: ${entries.map(([code]) => `\`${code}\``).join(', ')}`)
    .join('\n');
}

function formatSocketSection(): string[] {
  const closeCodes = Object.entries(SOCKET_CLOSE_CODES).map(
    ([name, code]) => `${code} \`${name}\``,
  );
  return [
    'The client sends:',
    clientEventSchema.options.map((schema) => `- \`${formatSchema(schema)}\``).join('\n'),
    'The server sends:',
    serverEventSchema.options.map((schema) => `- \`${formatSchema(schema)}\``).join('\n'),
    `Close codes: ${closeCodes.join(', ')}.`,
  ];
}

export async function generateApiReference(): Promise<string> {
  const [introduction] = (await readFile(API_REFERENCE_PATH, 'utf8')).split(GENERATED_MARKER);
  const markdown = [
    introduction,
    GENERATED_MARKER,
    '## Routes',
    ...formatRouteSections(),
    '## Entities',
    Object.entries(NAMED_SCHEMAS)
      .map(([name, schema]) => `- **${name}** \`${formatDefinition(schema)}\``)
      .join('\n'),
    '## Error codes',
    formatErrorCodes(),
    '## Socket events',
    ...formatSocketSection(),
  ].join('\n\n');
  return format(markdown, { ...(await resolveConfig(API_REFERENCE_PATH)), parser: 'markdown' });
}

if (import.meta.main) await writeFile(API_REFERENCE_PATH, await generateApiReference());
