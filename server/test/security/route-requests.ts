import { routes } from '@toile/contract';

export const ROUTE_NAMES = Object.keys(routes);
export const READ_ROUTE_NAMES = ROUTE_NAMES.filter((name) => routes[name].method === 'GET');
export const WRITE_ROUTE_NAMES = ROUTE_NAMES.filter((name) => routes[name].method !== 'GET');

/** Sends `input` to the route, with `token` if there is one. */
export function callRoute(server, routeName, token, { params, query, body, headers }) {
  const { method, path } = routes[routeName];
  const pathname = path
    .replace('*', () => encodeURI(params['*']))
    .replace(/:(\w+)/g, (_, name) => encodeURIComponent(params[name]));
  return server.sendRequest({
    method,
    url: `${pathname}?${new URLSearchParams(query)}`,
    headers: { ...(token && { authorization: `Bearer ${token}` }), ...headers },
    body,
  });
}
