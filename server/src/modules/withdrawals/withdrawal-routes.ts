import { routes } from '@toile/contract';

import { listWithdrawals, requestWithdrawal } from './withdrawal-service.ts';
import type { Context } from '../../context.ts';
import type { Router } from '../../http/router.ts';

export function registerWithdrawalRoutes(router: Router, context: Context): void {
  router.addRoute(routes.listWithdrawals, ({ user, query }) =>
    listWithdrawals(context, user, query.cursor),
  );
  router.addRoute(routes.requestWithdrawal, ({ user, body, idempotencyKey }) =>
    requestWithdrawal(context, user, body.amountMinor, idempotencyKey),
  );
}
