import { routes } from '@toile/contract';

import { blockUser, listBlockedUsers, unblockUser } from './block-service.ts';
import { getAccountSummary, getProfile } from './profile-service.ts';
import { presentUser } from './user-presenter.ts';
import { updateUser } from './user-service.ts';
import type { Context } from '../../context.ts';
import type { Router } from '../../http/router.ts';

export function registerUserRoutes(router: Router, context: Context): void {
  router.addRoute(routes.getCurrentUser, ({ user }) => presentUser(user));
  router.addRoute(routes.updateCurrentUser, ({ user, body }) => updateUser(context, user, body));
  router.addRoute(routes.getAccountSummary, ({ user }) => getAccountSummary(context, user));
  router.addRoute(routes.getProfile, ({ user, params }) => getProfile(context, user, params.id));
  router.addRoute(routes.listBlockedUsers, ({ user, query }) =>
    listBlockedUsers(context, user, query.cursor),
  );
  router.addRoute(routes.blockUser, ({ user, params }) =>
    blockUser(context, user._id, params.userId),
  );
  router.addRoute(routes.unblockUser, ({ user, params }) =>
    unblockUser(context, user._id, params.userId),
  );
}
