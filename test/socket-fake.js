/** Creates the openSocket adapter. A test plays the server on the sockets that it has opened. */
export function createOpenSocketFake() {
  const sockets = [];

  function openSocket(url, protocols) {
    const socket = {
      url,
      protocols,
      isClosed: false,
      close() {
        socket.isClosed = true;
      },
      emitEvent: (event) => socket.onmessage?.({ data: JSON.stringify(event) }),
      emitClose: (code) => socket.onclose?.({ code }),
    };
    sockets.push(socket);
    return socket;
  }

  return Object.assign(openSocket, { sockets });
}
