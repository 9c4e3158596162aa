import { createListenerSet } from './listenerSet';

const UNAUTHORIZED_CLOSE_CODE = 4401;
// Below the 60 s idle timeout that reverse proxies commonly default to.
const HEARTBEAT_INTERVAL_MS = 25_000;
const RESPONSE_TIMEOUT_MS = 15_000;
const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 60_000;

/** The jitter spreads a fleet's reconnects after a server restart. */
function getReconnectDelayMs(failureCount) {
  const limitMs = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
  return limitMs * (0.5 + Math.random() / 2);
}

/** Returns undefined for a frame that is not a JSON object with a `type`. */
function parseFrameType(frameText) {
  try {
    return JSON.parse(frameText).type;
  } catch {
    return undefined;
  }
}

function discardSocket(socket) {
  socket.onmessage = null;
  socket.onclose = null;
  // React Native on Android ignores close() during the handshake and opens the socket anyway.
  socket.onopen = () => socket.close();
  if (socket.readyState === WebSocket.OPEN) {
    socket.close();
  }
}

/** The WebSocket that carries the server's hints to sync, with heartbeat and reconnection. */
export function createUpdateSocket({ url }) {
  const listeners = createListenerSet();
  let token = null;
  let socket = null;
  let failureCount = 0;
  // One timer at a time: the response timeout, the next heartbeat or the next reconnect.
  let timerId = null;

  function setTimer(callback, delayMs) {
    clearTimeout(timerId);
    timerId = setTimeout(callback, delayMs);
  }

  function disconnect() {
    clearTimeout(timerId);
    if (socket) {
      discardSocket(socket);
      socket = null;
    }
  }

  function scheduleReconnect() {
    disconnect();
    setTimer(openSocket, getReconnectDelayMs(failureCount));
    failureCount += 1;
  }

  // A connection that loses its signal stays open locally; only a missing pong reveals it.
  function sendHeartbeat() {
    setTimer(scheduleReconnect, RESPONSE_TIMEOUT_MS);
    socket.send(JSON.stringify({ type: 'ping' }));
  }

  function handleMessage({ data }) {
    const type = parseFrameType(data);
    if (!type) {
      return;
    }
    failureCount = 0;
    setTimer(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
    if (type !== 'pong') {
      listeners.emit({ type });
    }
  }

  function handleClose({ code }) {
    if (code === UNAUTHORIZED_CLOSE_CODE) {
      disconnect();
      listeners.emit({ type: 'unauthorized' });
    } else {
      scheduleReconnect();
    }
  }

  function openSocket() {
    socket = new WebSocket(url);
    // The token goes in the first frame, because proxies log URLs.
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = handleMessage;
    socket.onclose = handleClose;
    setTimer(scheduleReconnect, RESPONSE_TIMEOUT_MS);
  }

  function connect(sessionToken) {
    disconnect();
    token = sessionToken;
    failureCount = 0;
    openSocket();
  }

  return { connect, disconnect, onMessage: listeners.add };
}
