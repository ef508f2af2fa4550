import { createAdapter } from '@socket.io/postgres-adapter';
import { Server } from 'socket.io';
import { authenticateToken } from '../auth/authentication.js';
import { createPool } from '../db/database.js';
import { convertToApiError } from '../http/errorHandler.js';

// Clients send nothing but the handshake.
const MAX_CLIENT_MESSAGE_BYTES = 4_096;
// One connection listens. The other publishes, so events leave in the order of their emission.
const ADAPTER_POOL_SIZE = 2;

export function createRealtimeServer({ config, database, sessionTokens, logger }) {
  const pool = createPool({ databaseUrl: config.databaseUrl, poolSize: ADAPTER_POOL_SIZE, logger });
  const io = new Server({
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_CLIENT_MESSAGE_BYTES,
    adapter: createAdapter(pool, {
      errorHandler: (error) => logger.warn({ err: error }, 'Socket.IO adapter query failed'),
    }),
  });

  io.use(async (socket, next) => {
    try {
      const { token } = socket.handshake.auth;
      socket.data.caller = await authenticateToken({ database, sessionTokens }, token);
      next();
    } catch (error) {
      const { status, code } = convertToApiError(error);
      if (status >= 500) logger.error({ err: error }, 'Socket handshake failed');
      next(new Error(code));
    }
  });
  io.on('connection', (socket) => socket.join(socket.data.caller.id));

  return {
    attach: (httpServer) => io.attach(httpServer),
    emitToUser: (userId, eventName, payload) => io.to(userId).emit(eventName, payload),
    disconnectUser: (userId) => io.in(userId).disconnectSockets(true),
    /** Closes the sockets and the attached HTTP server, after its requests in flight. */
    async close() {
      await io.close();
      await pool.end();
    },
  };
}
