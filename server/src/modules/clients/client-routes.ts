import { routes } from '@toile/contract';

import {
  createClient,
  deleteClient,
  getClient,
  listClients,
  updateClient,
} from './client-service.ts';
import type { Context } from '../../context.ts';
import type { Router } from '../../http/router.ts';

export function registerClientRoutes(router: Router, context: Context): void {
  router.addRoute(routes.listClients, ({ user, query }) => listClients(context, user, query));
  router.addRoute(routes.createClient, ({ user, body, idempotencyKey }) =>
    createClient(context, user, body, idempotencyKey),
  );
  router.addRoute(routes.getClient, ({ user, params }) => getClient(context, user, params.id));
  router.addRoute(routes.updateClient, ({ user, params, body }) =>
    updateClient(context, user, params.id, body),
  );
  router.addRoute(routes.deleteClient, ({ user, params }) =>
    deleteClient(context, user, params.id),
  );
}
