import { routes } from '@toile/contract';

import { deleteSessions, signIn } from './session-service.ts';
import { sendSignInCode } from './sign-in-code-service.ts';
import type { Context } from '../../context.ts';
import type { Router } from '../../http/router.ts';

export function registerAuthRoutes(router: Router, context: Context): void {
  router.addRoute(routes.requestSignInCode, ({ body }) => sendSignInCode(context, body.email));
  router.addRoute(routes.createSession, ({ body }) => signIn(context, body));
  router.addRoute(routes.deleteSession, ({ sessionId }) => deleteSessions(context, [sessionId]));
}
