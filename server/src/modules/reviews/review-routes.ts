import { routes } from '@toile/contract';

import {
  deleteReview,
  getOwnReview,
  listOwnReviews,
  listStoreReviews,
  saveReview,
} from './review-service.ts';
import type { Context } from '../../context.ts';
import type { Router } from '../../http/router.ts';

export function registerReviewRoutes(router: Router, context: Context): void {
  router.addRoute(routes.listStoreReviews, ({ params, query }) =>
    listStoreReviews(context, params.id, query.cursor),
  );
  router.addRoute(routes.listOwnReviews, ({ user, query }) =>
    listOwnReviews(context, user._id, query.cursor),
  );
  router.addRoute(routes.getOwnReview, ({ user, params }) =>
    getOwnReview(context, user._id, params.id),
  );
  router.addRoute(routes.saveReview, ({ user, params, body }) =>
    saveReview(context, user._id, params.id, body),
  );
  router.addRoute(routes.deleteReview, ({ user, params }) =>
    deleteReview(context, user._id, params.id),
  );
}
