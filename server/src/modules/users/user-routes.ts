import { routes } from '@toile/contract';

import { presentUser } from './user-presenter.ts';
import { updateUser } from './user-service.ts';
import type { Context } from '../../context.ts';
import type { Router } from '../../http/router.ts';

export function registerUserRoutes(router: Router, context: Context): void {
  router.addRoute(routes.getCurrentUser, ({ user }) => presentUser(user));
  router.addRoute(routes.updateCurrentUser, ({ user, body }) => updateUser(context, user, body));
}
