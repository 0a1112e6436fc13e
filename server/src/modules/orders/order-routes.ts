import { routes } from '@toile/contract';

import { correctOrderMeasurements } from './order-measurement-service.ts';
import { getOrder, listOrders, markOrderSeen } from './order-service.ts';
import { changeOrderStatus } from './order-status-service.ts';
import type { Context } from '../../context.ts';
import type { Router } from '../../http/router.ts';

export function registerOrderRoutes(router: Router, context: Context): void {
  router.addRoute(routes.listOrders, ({ user, query }) => listOrders(context, user, query));
  router.addRoute(routes.getOrder, ({ user, params }) => getOrder(context, user, params.id));
  router.addRoute(routes.changeOrderStatus, ({ user, params, body }) =>
    changeOrderStatus(context, user, params.id, body),
  );
  router.addRoute(routes.correctOrderMeasurements, ({ user, params, body }) =>
    correctOrderMeasurements(context, user, params.id, body),
  );
  router.addRoute(routes.markOrderSeen, ({ user, params }) =>
    markOrderSeen(context, user, params.id),
  );
}
