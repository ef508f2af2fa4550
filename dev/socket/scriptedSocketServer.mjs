import { once } from 'node:events';
import { createServer, request as sendRequest } from 'node:http';
import { Server } from 'socket.io';

/** The app has one address for both HTTP and the socket, so HTTP goes on to the dev server. */
function createApiProxy(apiPort) {
  return createServer((request, response) => {
    const { method, headers, url: path } = request;
    const apiRequest = sendRequest({ host: '127.0.0.1', port: apiPort, method, headers, path });
    apiRequest.on('response', (apiResponse) => {
      apiResponse.pipe(response.writeHead(apiResponse.statusCode, apiResponse.headers));
    });
    apiRequest.on('error', (error) => response.destroy(error));
    request.pipe(apiRequest);
  });
}

function playEvents(socket, events, intervalMs) {
  const timer = setInterval(() => {
    const { done, value: event } = events.next();
    if (done) clearInterval(timer);
    else socket.emit(...event);
  }, intervalMs);
  socket.on('disconnect', () => clearInterval(timer));
}

/**
 * Starts a Socket.IO server that accepts any token and plays a script to each connection.
 *
 * @param {{ port: number, apiPort: number, intervalMs: number, generateEvents: () => Iterator }} options
 */
export async function startScriptedSocketServer({ port, apiPort, intervalMs, generateEvents }) {
  const httpServer = createApiProxy(apiPort);
  const io = new Server(httpServer, { transports: ['websocket'], serveClient: false });
  io.on('connection', (socket) => playEvents(socket, generateEvents(), intervalMs));
  await once(httpServer.listen(port, '127.0.0.1'), 'listening');
  return { url: `http://127.0.0.1:${httpServer.address().port}`, stop: () => io.close() };
}
