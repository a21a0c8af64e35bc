import type { Schemas } from "../types";

/** `stale` means that the socket became ready after events may have been missed. */
export type LiveEvent = Schemas["ServerEvent"] | { type: "stale" } | { type: "unauthorized" };

type LiveEventListener = (event: LiveEvent) => void;

const UNAUTHORIZED_CLOSE_CODE = 4401;
const READY_TIMEOUT_MS = 10_000;
/** The server sends a heartbeat every 25 s, so this allows one to be lost. */
const HEARTBEAT_TIMEOUT_MS = 60_000;
const INITIAL_BACKOFF_MS = 2_000;
const MAX_BACKOFF_MS = 30_000;

/** One WebSocket that stays connected, and in its rooms, from `connect` to `disconnect`. */
export class LiveClient {
  private readonly url: string;
  private readonly listeners = new Set<LiveEventListener>();
  private readonly joinCounts = new Map<string, number>();
  private socket: WebSocket | null = null;
  /** The timeout while there is a socket, and the backoff while there is none. */
  private timer: ReturnType<typeof setTimeout> | undefined;
  private isReady = false;
  private failureCount = 0;
  private previousToken: string | null = null;

  constructor(url: string) {
    this.url = url;
  }

  connect(token: string): void {
    this.disconnect();
    const isReconnection = token === this.previousToken;
    this.previousToken = token;

    const socket = new WebSocket(this.url);
    this.socket = socket;
    this.startTimer(READY_TIMEOUT_MS, () => this.scheduleReconnection(token));

    // The token is sent in a message because proxies log URLs.
    socket.onopen = () => this.sendMessage({ type: "authenticate", token });
    socket.onmessage = ({ data }) => {
      const event: Schemas["ServerEvent"] = JSON.parse(data);
      this.startTimer(HEARTBEAT_TIMEOUT_MS, () => this.scheduleReconnection(token));
      if (event.type === "ready") this.handleReady(isReconnection);
      this.emitEvent(event);
    };
    socket.onclose = ({ code }) => {
      this.scheduleReconnection(token);
      if (code === UNAUTHORIZED_CLOSE_CODE) this.emitEvent({ type: "unauthorized" });
    };
  }

  disconnect(): void {
    clearTimeout(this.timer);
    this.isReady = false;
    if (!this.socket) return;
    this.socket.onopen = null;
    this.socket.onmessage = null;
    this.socket.onclose = null;
    this.socket.close();
    this.socket = null;
  }

  /** Returns the function that unsubscribes. */
  subscribe(listener: LiveEventListener): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  /** Returns the function that leaves. The socket stays in `room` until every caller has left. */
  joinRoom(room: string): () => void {
    const joinCount = this.joinCounts.get(room) ?? 0;
    this.joinCounts.set(room, joinCount + 1);
    if (joinCount === 0 && this.isReady) this.sendMessage({ type: "join", room });
    return () => this.leaveRoom(room);
  }

  private leaveRoom(room: string): void {
    const joinCount = this.joinCounts.get(room) ?? 0;
    if (joinCount > 1) {
      this.joinCounts.set(room, joinCount - 1);
      return;
    }
    this.joinCounts.delete(room);
    if (this.isReady) this.sendMessage({ type: "leave", room });
  }

  private handleReady(isReconnection: boolean): void {
    this.isReady = true;
    this.failureCount = 0;
    for (const room of this.joinCounts.keys()) this.sendMessage({ type: "join", room });
    // A screen in a room may have loaded its data while the first connection was still opening.
    if (isReconnection || this.joinCounts.size > 0) this.emitEvent({ type: "stale" });
  }

  /** The delay is random, so that a restarted server is not hit by every client at once. */
  private scheduleReconnection(token: string): void {
    this.disconnect();
    const backoffMs = Math.min(INITIAL_BACKOFF_MS * 2 ** this.failureCount, MAX_BACKOFF_MS);
    this.failureCount += 1;
    this.startTimer((backoffMs * (1 + Math.random())) / 2, () => this.connect(token));
  }

  private startTimer(delayMs: number, callback: () => void): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }

  private sendMessage(message: Schemas["ClientMessage"]): void {
    this.socket?.send(JSON.stringify(message));
  }

  private emitEvent(event: LiveEvent): void {
    for (const listener of this.listeners) listener(event);
  }
}
