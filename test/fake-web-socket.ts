import type { Schemas } from "@/api/types";

/** A socket that stays connecting until the test drives it. */
export class FakeWebSocket {
  static instances: FakeWebSocket[] = [];

  static getLatest() {
    return FakeWebSocket.instances.at(-1)!;
  }

  readonly sentMessages: Schemas["ClientMessage"][] = [];
  isClosed = false;
  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;

  constructor(readonly url: string) {
    FakeWebSocket.instances.push(this);
  }

  send(data: string) {
    this.sentMessages.push(JSON.parse(data));
  }

  close() {
    this.isClosed = true;
  }

  /** Opens the socket and answers its token with `ready`. */
  accept() {
    this.onopen?.();
    this.receive({ type: "ready" });
  }

  receive(event: Schemas["ServerEvent"]) {
    this.onmessage?.({ data: JSON.stringify(event) });
  }

  closeFromServer(code = 1006) {
    this.isClosed = true;
    this.onclose?.({ code });
  }
}
