/** A PushGateway that records registrations and delivers the messages passed to fireMessage. */
export function createPushFake() {
  const listeners = new Set();
  const registrations = [];
  return {
    registrations,
    fireMessage: (message = { type: 'test' }) => listeners.forEach((listener) => listener(message)),

    async register() {
      registrations.push({ registeredAt: new Date().toISOString() });
    },
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
