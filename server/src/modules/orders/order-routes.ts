import { routes } from '@toile/contract';

import { correctOrderMeasurements } from './order-measurement-service.ts';
import { getOrder, listOrders, markOrderSeen } from './order-service.ts';
import { changeOrderStatus } from './order-status-service.ts';
import {
  answerProblemReport,
  closeProblemReport,
  escalateProblemReport,
  openProblemReport,
} from './problem-report-service.ts';
import { addProgressUpdate } from './progress-update-service.ts';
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
  router.addRoute(routes.addProgressUpdate, ({ user, params, body, idempotencyKey }) =>
    addProgressUpdate(context, user, params.id, body, idempotencyKey),
  );

  router.addRoute(routes.openProblemReport, ({ user, params, body, idempotencyKey }) =>
    openProblemReport(context, user, params.id, body, idempotencyKey),
  );
  router.addRoute(routes.answerProblemReport, ({ user, params: { id, reportId }, body }) =>
    answerProblemReport(context, user, { orderId: id, reportId }, body.text),
  );
  router.addRoute(routes.closeProblemReport, ({ user, params: { id, reportId } }) =>
    closeProblemReport(context, user, { orderId: id, reportId }),
  );
  router.addRoute(routes.escalateProblemReport, ({ user, params: { id, reportId } }) =>
    escalateProblemReport(context, user, { orderId: id, reportId }),
  );
}
