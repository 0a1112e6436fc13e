import { routes } from '@toile/contract';

import {
  dismissCheckout,
  getPaymentOutcome,
  listCheckouts,
  placeOrder,
} from './checkout-service.ts';
import type { Context } from '../../context.ts';
import type { Router } from '../../http/router.ts';
import { getLastAddress } from '../orders/order-service.ts';

export function registerCheckoutRoutes(router: Router, context: Context): void {
  router.addRoute(routes.placeOrder, async ({ user, body, idempotencyKey, reply }) => {
    const result = await placeOrder(context, user, body, idempotencyKey);
    if (result.status === 'pending') reply.code(202);
    return result;
  });
  router.addRoute(routes.getPaymentOutcome, ({ user, params }) =>
    getPaymentOutcome(context, user, params.idempotencyKey),
  );
  router.addRoute(routes.listCheckouts, ({ user, query }) =>
    listCheckouts(context, user, query.cursor),
  );
  router.addRoute(routes.dismissCheckout, ({ user, params }) =>
    dismissCheckout(context, user, params.id),
  );
  router.addRoute(routes.getLastAddress, async ({ user }) => ({
    address: await getLastAddress(context, user),
  }));
}
