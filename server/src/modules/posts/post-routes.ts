import { routes } from '@toile/contract';

import {
  createPost,
  deletePost,
  getPost,
  listOwnPosts,
  listPosts,
  listStorePosts,
  updatePost,
} from './post-service.ts';
import type { Context } from '../../context.ts';
import type { Router } from '../../http/router.ts';

export function registerPostRoutes(router: Router, context: Context): void {
  router.addRoute(routes.listFeed, ({ user, query }) => listPosts(context, user, query));
  router.addRoute(routes.listStorePosts, ({ user, params, query }) =>
    listStorePosts(context, user, params.id, query.cursor),
  );
  router.addRoute(routes.listOwnPosts, ({ user, query }) => listOwnPosts(context, user, query));
  router.addRoute(routes.listDependentPosts, ({ user, params, query }) =>
    listOwnPosts(context, user, { ...query, onlyProductId: params.id }),
  );
  router.addRoute(routes.createPost, ({ user, body, idempotencyKey }) =>
    createPost(context, user, body, idempotencyKey),
  );
  router.addRoute(routes.getPost, ({ user, params }) => getPost(context, user, params.id));
  router.addRoute(routes.updatePost, ({ user, params, body }) =>
    updatePost(context, user, params.id, body),
  );
  router.addRoute(routes.deletePost, ({ user, params }) =>
    deletePost(context, user._id, params.id),
  );
}
