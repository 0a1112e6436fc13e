import { routes } from '@toile/contract';

import { getChannel, listChannels, openChannel } from './channel-service.ts';
import { listMessages } from './message-history.ts';
import { markChannelRead, sendMessage } from './message-service.ts';
import type { Context } from '../../context.ts';
import type { Router } from '../../http/router.ts';

export function registerChatRoutes(router: Router, context: Context): void {
  router.addRoute(routes.listChannels, ({ user, query }) => listChannels(context, user._id, query));
  router.addRoute(routes.openChannel, ({ user, body }) => openChannel(context, user, body));
  router.addRoute(routes.getChannel, ({ user, params }) => getChannel(context, user, params.id));
  router.addRoute(routes.listMessages, ({ user, params, query }) =>
    listMessages(context, user._id, params.id, query),
  );
  router.addRoute(routes.sendMessage, ({ user, params, body }) =>
    sendMessage(context, user, params.id, body),
  );
  router.addRoute(routes.markChannelRead, ({ user, params, body }) =>
    markChannelRead(context, user, params.id, body.sequenceNumber),
  );
}
