import { createOpenSocketFake } from '../../../../test/socket-fake';
import { openLiveConnection } from '../liveConnection';

let sockets, onChange, closeConnection;

beforeEach(() => {
  jest.useFakeTimers();
  const openSocket = createOpenSocketFake();
  ({ sockets } = openSocket);
  onChange = jest.fn();
  closeConnection = openLiveConnection({
    openSocket,
    apiUrl: 'https://api.example.com',
    token: 'secret',
    onChange,
  });
});
afterEach(() => closeConnection());

test('sends the token as a subprotocol and not in the URL', () => {
  expect(sockets).toMatchObject([
    { url: 'wss://api.example.com/live', protocols: ['stayward', 'bearer.secret'] },
  ]);
});

test.each([
  ['changed', 1],
  ['reminder_due', 1],
  ['heartbeat', 0],
])('the event %s reports %i changes', (type, expectedCount) => {
  sockets[0].emitEvent({ type });

  expect(onChange).toHaveBeenCalledTimes(expectedCount);
});

test('reconnects within a second of a server shutdown', () => {
  sockets[0].emitClose(1001);
  jest.advanceTimersByTime(1000);

  expect(sockets).toHaveLength(2);
});

test('reports no change for a server shutdown', () => {
  sockets[0].emitClose(1001);
  jest.advanceTimersByTime(1000);

  expect(onChange).not.toHaveBeenCalled();
});

test('reports a change when the server ends the session', () => {
  sockets[0].emitClose(1008);

  expect(onChange).toHaveBeenCalledTimes(1);
});

test('falls back to polling while no socket opens', () => {
  sockets[0].emitClose(1006);
  jest.advanceTimersByTime(1000);
  sockets[1].emitClose(1006);

  expect(onChange).toHaveBeenCalledTimes(1);
});

test('replaces a socket only once its heartbeats stop', () => {
  jest.advanceTimersByTime(30_000);
  sockets[0].emitEvent({ type: 'heartbeat' });
  jest.advanceTimersByTime(30_000);
  expect(sockets).toMatchObject([{ isClosed: false }]);

  jest.advanceTimersByTime(30_000);
  expect(sockets).toMatchObject([{ isClosed: true }, { isClosed: false }]);
});

test('does not reconnect once it is closed', () => {
  sockets[0].emitClose(1006);

  closeConnection();
  jest.advanceTimersByTime(120_000);

  expect(sockets).toHaveLength(1);
});
