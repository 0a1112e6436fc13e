import { routes } from '@toile/contract';

import { createStore, getStore, updateStore } from './store-service.ts';
import type { Context } from '../../context.ts';
import type { Router } from '../../http/router.ts';

export function registerStoreRoutes(router: Router, context: Context): void {
  router.addRoute(routes.createStore, ({ user, body, idempotencyKey }) =>
    createStore(context, user, body, idempotencyKey),
  );
  router.addRoute(routes.getStore, ({ user, params }) => getStore(context, user, params.id));
  router.addRoute(routes.updateStore, ({ user, params, body }) =>
    updateStore(context, user, params.id, body),
  );
}
