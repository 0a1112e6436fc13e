import fastifyWebsocket, { type WebSocket } from '@fastify/websocket';
import { EVENTS_PATH } from '@toile/contract';
import type { FastifyInstance } from 'fastify';

import { closeEndedSessions, deliverEvents } from './event-delivery.ts';
import { handleSocket } from './socket-protocol.ts';
import { SocketRegistry } from './socket-registry.ts';
import type { Context } from '../../context.ts';

const SOCKET_OPTIONS = { maxPayload: 1024, closeTimeout: 2000 };

/**
 * Terminates a socket that has not answered one ping by the time of the next. Each socket has its
 * own timer, because pinging thousands at once blocks the event loop.
 */
function startHeartbeat(context: Context, socket: WebSocket): void {
  let isAwaitingPong = false;
  const timer = setInterval(() => {
    if (isAwaitingPong) socket.terminate();
    else socket.ping();
    isAwaitingPong = true;
  }, context.settings.socketTimings.heartbeatIntervalMs);
  socket.on('pong', () => (isAwaitingPong = false));
  socket.once('close', () => clearInterval(timer));
}

function startSessionChecks(
  server: FastifyInstance,
  context: Context,
  registry: SocketRegistry,
): void {
  const timer = setInterval(() => {
    closeEndedSessions(context, registry).catch((error: unknown) =>
      context.logger.warn({ err: error }, 'closeEndedSessions failed'),
    );
  }, context.settings.socketTimings.heartbeatIntervalMs);
  server.websocketServer.once('close', () => clearInterval(timer));
}

/** Serves the WebSocket. Delivery and the session checks run while the server listens. */
export async function registerEventRoutes(
  server: FastifyInstance,
  context: Context,
): Promise<void> {
  const registry = new SocketRegistry();
  const controller = new AbortController();
  const { promise: deliveryStarted, resolve: onOpen } = Promise.withResolvers<void>();
  let deliveryLoop: Promise<void> | undefined;

  await server.register(fastifyWebsocket, {
    options: SOCKET_OPTIONS,
    // `ws` has already sent the close code for a protocol error, such as 1009 for a large frame.
    errorHandler: (error, _socket, request) => request.log.info({ err: error }, 'Socket failed'),
  });
  server.get(EVENTS_PATH, { websocket: true }, (socket) => {
    startHeartbeat(context, socket);
    handleSocket(context, { registry, deliveryStarted }, socket);
  });
  server.addHook('onListen', async () => {
    deliveryLoop = deliverEvents(context, registry, { signal: controller.signal, onOpen });
    startSessionChecks(server, context, registry);
  });
  server.addHook('onClose', async () => {
    controller.abort();
    await deliveryLoop;
  });
}
