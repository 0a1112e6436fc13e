import { routes } from '@toile/contract';

import { getBadges } from './badge-service.ts';
import type { Context } from '../../context.ts';
import type { Router } from '../../http/router.ts';
import { registerPushToken, unregisterPushToken } from '../auth/push-token-service.ts';

export function registerNotificationRoutes(router: Router, context: Context): void {
  router.addRoute(routes.getBadges, ({ user }) => getBadges(context, user));
  router.addRoute(routes.registerPushToken, ({ sessionId, body }) =>
    registerPushToken(context, sessionId, body.token),
  );
  router.addRoute(routes.unregisterPushToken, ({ sessionId }) =>
    unregisterPushToken(context, sessionId),
  );
}
