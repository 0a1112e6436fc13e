import { routes } from '@toile/contract';

import { deleteAccount } from './account-deletion-service.ts';
import { checkAccountDeletion } from './deletion-check.ts';
import type { Context } from '../../context.ts';
import type { Router } from '../../http/router.ts';

export function registerAccountDeletionRoutes(router: Router, context: Context): void {
  router.addRoute(routes.checkAccountDeletion, ({ user }) =>
    checkAccountDeletion(context, user._id),
  );
  router.addRoute(routes.deleteAccount, ({ user }) => deleteAccount(context, user._id));
}
