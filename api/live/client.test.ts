import { FakeWebSocket } from "@/test/fake-web-socket";

import { LiveClient, type LiveEvent } from "./client";

const URL = "wss://vote.example.edu/live";

function connectClient() {
  const client = new LiveClient(URL);
  const events: LiveEvent[] = [];
  client.subscribe((event) => events.push(event));
  client.connect("token");
  return { client, events, socket: FakeWebSocket.getLatest() };
}

function measureReconnectionDelay() {
  const closedAt = Date.now();
  FakeWebSocket.getLatest().closeFromServer();
  jest.advanceTimersToNextTimer();
  return Date.now() - closedAt;
}

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.spyOn(Math, "random").mockRestore());

it("sends the token in the first message, not in the URL", () => {
  const { socket } = connectClient();

  socket.accept();

  expect(socket.url).toBe(URL);
  expect(socket.sentMessages).toEqual([{ type: "authenticate", token: "token" }]);
});

it("joins a room once the server is ready", () => {
  const { client, socket } = connectClient();

  client.joinRoom("election:1");
  socket.accept();

  expect(socket.sentMessages.slice(1)).toEqual([{ type: "join", room: "election:1" }]);
});

it("leaves a room only when its last user has left", () => {
  const { client, socket } = connectClient();
  socket.accept();
  const leaveFirst = client.joinRoom("election:1");
  const leaveSecond = client.joinRoom("election:1");

  leaveFirst();
  expect(socket.sentMessages.at(-1)?.type).toBe("join");
  leaveSecond();

  expect(socket.sentMessages.map(({ type }) => type)).toEqual(["authenticate", "join", "leave"]);
});

it("joins its rooms again after a reconnection", () => {
  const { client, socket } = connectClient();
  client.joinRoom("election:1");
  socket.accept();

  measureReconnectionDelay();
  FakeWebSocket.getLatest().accept();

  expect(FakeWebSocket.instances[1].sentMessages).toContainEqual({
    type: "join",
    room: "election:1",
  });
});

it("emits stale after a reconnection", () => {
  const { events, socket } = connectClient();
  socket.accept();

  measureReconnectionDelay();
  FakeWebSocket.getLatest().accept();

  expect(events.map(({ type }) => type)).toEqual(["ready", "stale", "ready"]);
});

it("emits stale when a room was joined before the first connection was ready", () => {
  const { client, events, socket } = connectClient();

  client.joinRoom("election:1");
  socket.accept();

  expect(events).toContainEqual({ type: "stale" });
});

it("doubles the backoff after each failure, up to 30 seconds", () => {
  jest.spyOn(Math, "random").mockReturnValue(1);
  connectClient();

  const delays = Array.from({ length: 6 }, measureReconnectionDelay);

  expect(delays).toEqual([2000, 4000, 8000, 16_000, 30_000, 30_000]);
});

it("shortens the backoff by a random jitter of up to half", () => {
  jest.spyOn(Math, "random").mockReturnValue(0);
  connectClient();

  expect(measureReconnectionDelay()).toBe(1000);
});

it("resets the backoff once the server is ready", () => {
  jest.spyOn(Math, "random").mockReturnValue(1);
  connectClient();
  measureReconnectionDelay();

  FakeWebSocket.getLatest().accept();

  expect(measureReconnectionDelay()).toBe(2000);
});

it("replaces a socket that misses two heartbeats", () => {
  connectClient().socket.accept();

  jest.advanceTimersByTime(62_000);

  expect(FakeWebSocket.instances.map(({ isClosed }) => isClosed)).toEqual([true, false]);
});

it("keeps a socket that receives heartbeats", () => {
  const { socket } = connectClient();
  socket.accept();

  jest.advanceTimersByTime(50_000);
  socket.receive({ type: "heartbeat" });
  jest.advanceTimersByTime(50_000);

  expect(socket.isClosed).toBe(false);
});

it("replaces a socket that never becomes ready", () => {
  connectClient();

  jest.advanceTimersByTime(12_000);

  expect(FakeWebSocket.instances).toHaveLength(2);
});

it("cancels a pending reconnection on disconnect", () => {
  const { client, socket } = connectClient();
  socket.closeFromServer();

  client.disconnect();
  jest.advanceTimersByTime(60_000);

  expect(FakeWebSocket.instances).toHaveLength(1);
});
