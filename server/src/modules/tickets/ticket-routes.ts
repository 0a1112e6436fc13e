import { routes } from '@toile/contract';

import {
  createTicket,
  getTicket,
  listTickets,
  markTicketSeen,
  reportContent,
} from './ticket-service.ts';
import type { Context } from '../../context.ts';
import type { Router } from '../../http/router.ts';

export function registerTicketRoutes(router: Router, context: Context): void {
  router.addRoute(routes.listTickets, ({ user, query }) =>
    listTickets(context, user._id, query.cursor),
  );
  router.addRoute(routes.createTicket, ({ user, body, idempotencyKey }) =>
    createTicket(context, user, body, idempotencyKey),
  );
  router.addRoute(routes.getTicket, ({ user, params }) => getTicket(context, user._id, params.id));
  router.addRoute(routes.markTicketSeen, ({ user, params }) =>
    markTicketSeen(context, user._id, params.id),
  );
  router.addRoute(routes.reportContent, ({ user, body, idempotencyKey }) =>
    reportContent(context, user._id, body, idempotencyKey),
  );
}
