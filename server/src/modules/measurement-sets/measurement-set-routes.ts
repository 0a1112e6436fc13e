import { routes } from '@toile/contract';

import {
  createMeasurementSet,
  deleteMeasurementSet,
  getMeasurementSet,
  listMeasurementSets,
  updateMeasurementSet,
} from './measurement-set-service.ts';
import type { Context } from '../../context.ts';
import type { Router } from '../../http/router.ts';

export function registerMeasurementSetRoutes(router: Router, context: Context): void {
  router.addRoute(routes.listMeasurementSets, ({ user, query }) =>
    listMeasurementSets(context, user, query),
  );
  router.addRoute(routes.createMeasurementSet, ({ user, body, idempotencyKey }) =>
    createMeasurementSet(context, user, body, idempotencyKey),
  );
  router.addRoute(routes.getMeasurementSet, ({ user, params }) =>
    getMeasurementSet(context, user, params.id),
  );
  router.addRoute(routes.updateMeasurementSet, ({ user, params, body }) =>
    updateMeasurementSet(context, user, params.id, body),
  );
  router.addRoute(routes.deleteMeasurementSet, ({ user, params }) =>
    deleteMeasurementSet(context, user, params.id),
  );
}
