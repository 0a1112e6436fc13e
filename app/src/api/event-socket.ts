import {
  type ClientEvent,
  EVENTS_PATH,
  SOCKET_CLOSE_CODES,
  type ServerEvent,
  serverEventSchema,
} from '@toile/contract';

const PING_INTERVAL_MS = 20_000;
const RESPONSE_TIMEOUT_MS = 10_000;
const INITIAL_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 30_000;

interface EventSocketOptions {
  apiUrl: string;
  token: string;
  onEvent(event: ServerEvent): void;
  /** An attempt ended before `authenticated`. Losing an established connection is not reported. */
  onConnectionFailure(): void;
  onUnauthenticated(): void;
}

/** Null for a frame that this version of the app does not know. */
function parseServerEvent(frame: string): ServerEvent | null {
  try {
    return serverEventSchema.parse(JSON.parse(frame));
  } catch {
    return null;
  }
}

/** Exponential, with jitter so that a restarted server is not hit by every phone at once. */
function calculateRetryDelayMs(retryCount: number): number {
  const delayMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** retryCount, MAX_RETRY_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

/** Receives the server's events, and reconnects until `disconnect` is called. */
export class EventSocket {
  private socket: WebSocket | null = null;
  /** The next ping, the response timeout or the next attempt; only one is ever pending. */
  private timer: ReturnType<typeof setTimeout> | undefined;
  private isAuthenticated = false;
  private retryCount = 0;

  constructor(private readonly options: EventSocketOptions) {}

  /** Connects at once, replacing any connection or scheduled attempt. */
  connect(): void {
    this.disconnect();
    const socket = new WebSocket(this.options.apiUrl.replace(/^http/, 'ws') + EVENTS_PATH);
    socket.onopen = () => this.sendEvent({ type: 'authenticate', token: this.options.token });
    socket.onmessage = ({ data }) => this.handleFrame(String(data));
    socket.onclose = ({ code }) => this.handleClose(code);
    this.socket = socket;
    this.startResponseTimeout();
  }

  disconnect(): void {
    clearTimeout(this.timer);
    this.isAuthenticated = false;
    if (!this.socket) return;
    this.socket.onopen = this.socket.onmessage = this.socket.onclose = null;
    this.socket.close();
    this.socket = null;
  }

  private handleFrame(frame: string): void {
    this.setTimer(PING_INTERVAL_MS, () => {
      this.sendEvent({ type: 'ping' });
      this.startResponseTimeout();
    });
    const event = parseServerEvent(frame);
    if (event?.type === 'authenticated') {
      this.isAuthenticated = true;
      this.retryCount = 0;
    }
    if (event) this.options.onEvent(event);
  }

  private handleClose(code?: number): void {
    const wasAuthenticated = this.isAuthenticated;
    this.disconnect();
    if (code === SOCKET_CLOSE_CODES.unauthenticated) return this.options.onUnauthenticated();

    this.setTimer(calculateRetryDelayMs(this.retryCount), () => this.connect());
    this.retryCount += 1;
    if (!wasAuthenticated) this.options.onConnectionFailure();
  }

  /** A connection that dies silently fires no `close` event. */
  private startResponseTimeout(): void {
    this.setTimer(RESPONSE_TIMEOUT_MS, () => this.handleClose());
  }

  private setTimer(delayMs: number, callback: () => void): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }

  private sendEvent(event: ClientEvent): void {
    this.socket?.send(JSON.stringify(event));
  }
}
