import { routes } from '@toile/contract';

import { listSavedItems, saveItem, unsaveItem } from './saved-item-service.ts';
import type { Context } from '../../context.ts';
import type { Router } from '../../http/router.ts';

export function registerSavedItemRoutes(router: Router, context: Context): void {
  router.addRoute(routes.listSavedItems, ({ user, query }) => listSavedItems(context, user, query));
  router.addRoute(routes.saveItem, ({ user, params }) => saveItem(context, user._id, params));
  router.addRoute(routes.unsaveItem, ({ user, params }) => unsaveItem(context, user._id, params));
}
