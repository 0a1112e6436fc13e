import { routes } from '@toile/contract';

import { getBalance, getDashboard } from './earnings-service.ts';
import type { Context } from '../../context.ts';
import type { Router } from '../../http/router.ts';

export function registerEarningsRoutes(router: Router, context: Context): void {
  router.addRoute(routes.getDashboard, ({ user }) => getDashboard(context, user));
  router.addRoute(routes.getBalance, ({ user }) => getBalance(context, user));
}
