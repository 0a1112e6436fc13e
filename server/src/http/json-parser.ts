import type { FastifyInstance } from 'fastify';

/** Accepts an empty JSON body: many clients set `Content-Type` on a `PUT` or `DELETE` without one. */
export function registerJsonParser(server: FastifyInstance): void {
  const parseJson = server.getDefaultJsonParser('error', 'error');
  server.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => (body === '' ? done(null) : parseJson(request, body, done)),
  );
}
