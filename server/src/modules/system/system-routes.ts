import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { routes } from '@toile/contract';

import type { Context } from '../../context.ts';
import type { Router } from '../../http/router.ts';

export function registerSystemRoutes(router: Router, context: Context): void {
  const { supportEmail, supportPhone, legalDirectory } = context.settings;

  router.addRoute(routes.getHealth, async () => {
    await context.database.db.command({ ping: 1 });
    return { status: 'ok' as const };
  });
  router.addRoute(routes.getSettings, () => ({
    supportEmail,
    supportPhone,
    arePaymentsAvailable: context.paymentProvider !== null,
  }));
  router.addRoute(routes.getLegalDocument, async ({ params }) => ({
    text: await readFile(path.join(legalDirectory, `${params.name}.md`), 'utf8'),
  }));
}
