import type { DehydratedState, Query } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';
import { type RouteTable, messageSchema, routes } from '@toile/contract';
import { z } from 'zod';

import {
  isLocalQuery,
  isOfflineQuery,
  isSearchQuery,
  sortByPriority,
  truncatePages,
} from './cache-limits';
import { hasErrorCode } from './request-error';

/** AsyncStorage on Android cannot read a row above 2 MB. */
const MAX_CACHE_BYTES = 1_500_000;

type DehydratedQuery = DehydratedState['queries'][number];

/** Unlike the default, this keeps a query whose last refresh failed: it still has data. */
export function shouldPersistQuery(query: Query): boolean {
  const { queryKey, state } = query;
  if (state.data === undefined || hasErrorCode(state.error, 'not_found')) return false;
  // The session stores the user. An older copy restored from here would replace that one.
  if (queryKey[0] === 'getCurrentUser') return false;
  const isReadRoute = (routes as RouteTable)[String(queryKey[0])]?.method === 'GET';
  return isOfflineQuery(query) || (isReadRoute && !isSearchQuery(queryKey));
}

/** A restored query is stale, and carries no failure of the previous run. */
function serializeQuery(query: DehydratedQuery): string {
  const state: DehydratedQuery['state'] = {
    ...query.state,
    data: truncatePages(query),
    status: 'success',
    error: null,
    fetchFailureReason: null,
    fetchMeta: null,
    isInvalidated: true,
  };
  return JSON.stringify({ ...query, state });
}

/** The JSON of `client`, with as many queries as fit in `MAX_CACHE_BYTES` and no mutations. */
export function serializeCache({ timestamp, buster, clientState }: PersistedClient): string {
  const encoder = new TextEncoder();
  const queryTexts: string[] = [];
  let totalBytes = 0;
  for (const query of sortByPriority(clientState.queries)) {
    const queryText = serializeQuery(query);
    const queryBytes = encoder.encode(queryText).length;
    if (totalBytes + queryBytes > MAX_CACHE_BYTES) continue;
    totalBytes += queryBytes;
    queryTexts.push(queryText);
  }
  // Concatenated so that each query is stringified only once.
  const stateText = `{"mutations":[],"queries":[${queryTexts.join(',')}]}`;
  return `{"timestamp":${timestamp},"buster":${JSON.stringify(buster)},"clientState":${stateText}}`;
}

function isListOf(schema: z.ZodType, items: unknown): boolean {
  return Array.isArray(items) && items.every((item) => schema.safeParse(item).success);
}

/** Whether `data` has the shape in which this release caches the query. */
function hasCurrentShape({ queryKey, state: { data } }: DehydratedQuery): boolean {
  if (isLocalQuery(queryKey)) return true;
  if (queryKey[0] === 'listMessages') return isListOf(messageSchema, data);

  const schema = (routes as RouteTable)[String(queryKey[0])]?.response;
  if (!schema) return false;
  const isPaged = schema instanceof z.ZodObject && 'nextCursor' in schema.shape;
  if (isPaged) return isListOf(schema, (data as { pages?: unknown }).pages);
  return schema.safeParse(data).success;
}

/** Drops each response that another release cached in another shape, and keeps the rest. */
export function deserializeCache(json: string): PersistedClient {
  const client: PersistedClient = JSON.parse(json);
  const queries = client.clientState.queries.filter(hasCurrentShape);
  return { ...client, clientState: { ...client.clientState, queries } };
}
