import { createError } from './server';

const FAULT_RESPONSES = {
  serverError: createError(500, 'internal_error'),
  refusal: createError(400, 'invalid_input'),
  captivePortal: { status: 200, body: '<title>Sign in to Wi-Fi</title>' },
};

/** Holds each request until `settleRequest` decides its outcome, so a sequence controls every race. */
export function createNetwork(server) {
  const connections = new Set();

  function closeConnection(connection) {
    if (connections.delete(connection)) connection.reject('connection closed');
  }

  return {
    connections,
    sendRequest: (request) =>
      new Promise((resolve, reject) => {
        const connection = { request, resolve, reject };
        connections.add(connection);
        request.signal.addEventListener('abort', () => closeConnection(connection));
        if (request.signal.aborted) closeConnection(connection);
      }),
    async settleRequest(index, outcome) {
      const connection = [...connections][index % connections.size];
      if (!connection) return;
      if (outcome !== 'lostRequest') {
        connection.response ??=
          FAULT_RESPONSES[outcome] ?? (await server.handleRequest(connection.request));
      }
      if (outcome === 'lostRequest' || outcome === 'lostResponse') {
        closeConnection(connection);
      } else if (outcome !== 'delayedResponse') {
        connections.delete(connection);
        connection.resolve(connection.response);
      }
    },
    closeConnections: () => connections.forEach(closeConnection),
  };
}
