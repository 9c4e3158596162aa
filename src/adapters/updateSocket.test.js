import { createUpdateSocket } from './updateSocket';

const SOCKET_URL = 'wss://api.example.com/ws';
let sockets;

/** Follows React Native on Android, where close() has no effect during the handshake. */
class MockWebSocket {
  static OPEN = 1;
  readyState = 0;
  sentFrames = [];
  isClosed = false;

  constructor(url) {
    this.url = url;
    sockets.push(this);
  }

  send(frameText) {
    this.sentFrames.push(JSON.parse(frameText));
  }

  close() {
    this.isClosed = this.readyState === MockWebSocket.OPEN;
  }

  emitOpen() {
    this.readyState = MockWebSocket.OPEN;
    this.onopen?.();
  }

  emitFrame(type) {
    this.onmessage?.({ data: JSON.stringify({ type }) });
  }

  emitClose(code) {
    this.readyState = 3;
    this.onclose?.({ code });
  }
}

function startConnecting() {
  const updateSocket = createUpdateSocket({ url: SOCKET_URL });
  const messageTypes = [];
  updateSocket.onMessage(({ type }) => messageTypes.push(type));
  updateSocket.connect('token-a');
  return { updateSocket, messageTypes, socket: sockets[0] };
}

function connectUntilReady() {
  const connection = startConnecting();
  connection.socket.emitOpen();
  connection.socket.emitFrame('ready');
  return connection;
}

function measureReconnectDelayMs() {
  const startMs = Date.now();
  sockets.at(-1).emitClose(1006);
  jest.advanceTimersToNextTimer();
  return Date.now() - startMs;
}

beforeEach(() => {
  sockets = [];
  global.WebSocket = MockWebSocket;
  jest.useFakeTimers();
});

afterEach(() => {
  jest.clearAllTimers();
  jest.restoreAllMocks();
});

test('sends the token in the first frame, not in the URL', () => {
  const { socket } = connectUntilReady();

  expect([socket.url, socket.sentFrames]).toEqual([SOCKET_URL, [{ token: 'token-a' }]]);
});

test('delivers hints, but no pong or malformed frame', () => {
  const { socket, messageTypes } = connectUntilReady();

  socket.emitFrame('pong');
  socket.onmessage({ data: '<html>' });
  socket.onmessage({ data: 'null' });
  socket.emitFrame('loads');

  expect(messageTypes).toEqual(['ready', 'loads']);
});

test('keeps a connection whose heartbeat is answered', () => {
  const { socket } = connectUntilReady();

  jest.advanceTimersByTime(25_000);
  socket.emitFrame('pong');
  jest.advanceTimersByTime(24_000);

  expect(socket.sentFrames.at(-1)).toEqual({ type: 'ping' });
  expect(sockets).toHaveLength(1);
});

test('replaces a connection whose heartbeat is not answered', () => {
  const { socket } = connectUntilReady();

  jest.advanceTimersByTime(25_000 + 15_000 + 1000);

  expect(socket.isClosed).toBe(true);
  expect(sockets).toHaveLength(2);
});

test('replaces a connection whose handshake stalls', () => {
  startConnecting();

  jest.advanceTimersByTime(15_000 + 1000);

  expect(sockets).toHaveLength(2);
});

test.each([
  [1, [1000, 2000, 4000, 8000, 16_000, 32_000, 60_000, 60_000]],
  [0, [500, 1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]],
])('backs off exponentially with a jitter of %d', (randomValue, expectedDelaysMs) => {
  jest.spyOn(Math, 'random').mockReturnValue(randomValue);
  startConnecting();

  expect(expectedDelaysMs.map(measureReconnectDelayMs)).toEqual(expectedDelaysMs);
});

test('resets the backoff once the server is ready', () => {
  startConnecting();
  measureReconnectDelayMs();
  measureReconnectDelayMs();

  sockets.at(-1).emitOpen();
  sockets.at(-1).emitFrame('ready');

  expect(measureReconnectDelayMs()).toBeLessThanOrEqual(1000);
});

test('reports close code 4401 and does not reconnect', () => {
  const { socket, messageTypes } = connectUntilReady();

  socket.emitClose(4401);
  jest.advanceTimersByTime(120_000);

  expect(messageTypes).toEqual(['ready', 'unauthorized']);
  expect(sockets).toHaveLength(1);
});

test('ignores a 4401 of a replaced connection', () => {
  const { updateSocket, socket, messageTypes } = connectUntilReady();

  updateSocket.connect('token-b');
  socket.emitClose(4401);

  expect(messageTypes).toEqual(['ready']);
});

test('closes a socket that opens after disconnect, without sending the token', () => {
  const { updateSocket, socket } = startConnecting();

  updateSocket.disconnect();
  socket.emitOpen();

  expect([socket.isClosed, socket.sentFrames]).toEqual([true, []]);
});

test('disconnect cancels a pending reconnect', () => {
  const { updateSocket, socket } = connectUntilReady();
  socket.emitClose(1006);

  updateSocket.disconnect();
  jest.advanceTimersByTime(120_000);

  expect(sockets).toHaveLength(1);
});
