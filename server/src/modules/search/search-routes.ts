import { routes } from '@toile/contract';

import { searchCatalogue } from './search-service.ts';
import type { Context } from '../../context.ts';
import type { Router } from '../../http/router.ts';

export function registerSearchRoutes(router: Router, context: Context): void {
  router.addRoute(routes.search, ({ user, query }) => searchCatalogue(context, user, query.query));
}
