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
