import { getRetryDelayMs } from './backoff';

/** The server sends a heartbeat every 30 seconds. */
const IDLE_TIMEOUT_MS = 45_000;
const SESSION_ENDED_CLOSE_CODE = 1008;

/**
 * Keeps a socket to GET /live open until the returned function is called.
 *
 * @param {object} options
 * @param {(url: string, protocols: string[]) => WebSocket} options.openSocket
 * @param {() => void} options.onChange Called when the server may have something new. While no
 *   socket can be opened, each attempt calls it, so the app falls back to polling.
 */
export function openLiveConnection({ openSocket, apiUrl, token, onChange }) {
  let socket;
  let timeoutId;
  let failureCount = 0;

  function startConnection() {
    // The token is a subprotocol, because proxies log URLs.
    socket = openSocket(`${apiUrl}/live`.replace(/^http/, 'ws'), ['stayward', `bearer.${token}`]);
    socket.onmessage = ({ data }) => handleEvent(JSON.parse(data));
    socket.onclose = ({ code }) => scheduleReconnection(code);
    restartTimer(scheduleReconnection, IDLE_TIMEOUT_MS);
  }

  /** @param {import('../api/schema').SchemaLiveEvent} event */
  function handleEvent(event) {
    failureCount = 0;
    restartTimer(scheduleReconnection, IDLE_TIMEOUT_MS);
    if (event.type !== 'heartbeat') onChange();
  }

  function scheduleReconnection(closeCode) {
    closeSocket();
    failureCount++;
    // The jitter spreads the reconnections that follow a server restart.
    restartTimer(startConnection, getRetryDelayMs(failureCount) * (1 - Math.random() / 2));
    if (closeCode === SESSION_ENDED_CLOSE_CODE || failureCount > 1) onChange();
  }

  function restartTimer(callback, delayMs) {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(callback, delayMs);
  }

  function closeSocket() {
    clearTimeout(timeoutId);
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  }

  startConnection();
  return closeSocket;
}
