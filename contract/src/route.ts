import type { z } from 'zod';

export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  /** One sentence for the API reference. */
  summary: string;
  /** A route requires a session unless this is set. */
  isPublic?: true;
  /** Whether the route reads the `Idempotency-Key` header. */
  idempotencyKey?: 'optional' | 'required';
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Without a response schema, the route answers 204. */
  response?: z.ZodType;
}

type InputKey = 'params' | 'query' | 'body';

/** The `params`, `query` and `body` that a client sends to route `R`. */
export type RouteInput<R extends Route> = { [Key in keyof R & InputKey]: z.input<R[Key]> };

/** The same values after validation, as the server receives them. */
export type ParsedRouteInput<R extends Route> = { [Key in keyof R & InputKey]: z.output<R[Key]> };

export type RouteResponse<R extends Route> = R extends { response: infer Schema }
  ? z.output<Schema>
  : void;

export type RouteTable = Record<string, Route>;

interface PathInput {
  params?: Record<string, string>;
  query?: Record<string, string | number | undefined>;
}

/** The path and query string of a request. `input` is the route's `RouteInput`. */
export function buildRoutePath(route: Route, input: object): string {
  const { params = {}, query = {} }: PathInput = input;
  const path = route.path.replace(/:(\w+)/g, (_match, name: string) =>
    encodeURIComponent(params[name] ?? ''),
  );
  const entries = Object.entries(query).filter(([, value]) => value !== undefined);
  const queryString = new URLSearchParams(
    entries.map(([key, value]): [string, string] => [key, String(value)]),
  );
  return entries.length > 0 ? `${path}?${queryString}` : path;
}
