import type { WebSocket } from '@fastify/websocket';
import { SOCKET_CLOSE_CODES, type ServerEvent } from '@toile/contract';

const MAX_BUFFERED_BYTES = 1024 * 1024;

/** Drops a client that has stopped reading; it refetches when it reconnects. */
export function sendEvent(socket: WebSocket, event: ServerEvent): void {
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
  else socket.send(JSON.stringify(event));
}

function addUntilClosed(index: Map<string, Set<WebSocket>>, key: string, socket: WebSocket): void {
  const sockets = index.get(key) ?? new Set();
  index.set(key, sockets.add(socket));
  socket.once('close', () => {
    sockets.delete(socket);
    if (sockets.size === 0) index.delete(key);
  });
}

/** This process's authenticated sockets. */
export class SocketRegistry {
  readonly #socketsByUserId = new Map<string, Set<WebSocket>>();
  readonly #socketsBySessionId = new Map<string, Set<WebSocket>>();

  addSocket(socket: WebSocket, userId: string, sessionId: string): void {
    addUntilClosed(this.#socketsByUserId, userId, socket);
    addUntilClosed(this.#socketsBySessionId, sessionId, socket);
  }

  hasUser(userId: string): boolean {
    return this.#socketsByUserId.has(userId);
  }

  listSessionIds(): string[] {
    return [...this.#socketsBySessionId.keys()];
  }

  sendToUser(userId: string, event: ServerEvent): void {
    for (const socket of this.#socketsByUserId.get(userId) ?? []) sendEvent(socket, event);
  }

  sendToAll(event: ServerEvent): void {
    for (const userId of this.#socketsByUserId.keys()) this.sendToUser(userId, event);
  }

  closeSessions(sessionIds: string[]): void {
    const sockets = sessionIds.flatMap((id) => [...(this.#socketsBySessionId.get(id) ?? [])]);
    for (const socket of sockets) {
      socket.close(SOCKET_CLOSE_CODES.unauthenticated, 'The session has ended');
    }
  }
}
