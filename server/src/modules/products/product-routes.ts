import { routes } from '@toile/contract';

import {
  createProduct,
  deleteProduct,
  getProduct,
  listProducts,
  listStoreProducts,
  updateProduct,
} from './product-service.ts';
import type { Context } from '../../context.ts';
import type { Router } from '../../http/router.ts';

export function registerProductRoutes(router: Router, context: Context): void {
  router.addRoute(routes.listProducts, ({ user, query }) => listProducts(context, user, query));
  router.addRoute(routes.listStoreProducts, ({ user, params, query }) =>
    listStoreProducts(context, user, params.id, query),
  );
  router.addRoute(routes.createProduct, ({ user, body, idempotencyKey }) =>
    createProduct(context, user, body, idempotencyKey),
  );
  router.addRoute(routes.getProduct, ({ user, params }) => getProduct(context, user, params.id));
  router.addRoute(routes.updateProduct, ({ user, params, body }) =>
    updateProduct(context, user, params.id, body),
  );
  router.addRoute(routes.deleteProduct, ({ user, params }) =>
    deleteProduct(context, user, params.id),
  );
}
