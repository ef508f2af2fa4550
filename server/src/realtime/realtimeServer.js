import { once } from 'node:events';
import { createAdapter } from '@socket.io/postgres-adapter';
import { Server } from 'socket.io';
import { authenticateToken } from '../auth/authentication.js';
import { convertToApiError } from '../http/errorHandler.js';
import { createAdapterConnections } from './adapterConnections.js';

// Clients send nothing but the handshake.
const MAX_CLIENT_MESSAGE_BYTES = 4_096;
const UNVERIFIED_ROOM = 'unverified';

/** Each socket joins the room named by its user's id, and UNVERIFIED_ROOM if it had no code. */
export async function createRealtimeServer(dependencies) {
  const { config, logger } = dependencies;
  const io = new Server({
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_CLIENT_MESSAGE_BYTES,
  });
  const connections = createAdapterConnections({ databaseUrl: config.databaseUrl, logger });
  io.adapter(
    createAdapter(connections, {
      errorHandler: (error) => logger.warn({ err: error }, 'Socket.IO adapter query failed'),
    }),
  );
  await once(connections.events, 'listening');
  // Other processes' events were lost while the adapter was not listening. A client whose transport
  // closes connects again, and then re-reads its state.
  connections.events.on('listening', () => {
    io.sockets.sockets.forEach((socket) => socket.conn.close());
  });

  /** Resolves to the socket's caller. Otherwise it calls `refuse(code)` or closes the transport. */
  async function authenticateSocket(socket, refuse) {
    try {
      return await authenticateToken(dependencies, socket.handshake.auth.token);
    } catch (error) {
      const { status, code } = convertToApiError(error);
      if (status >= 500) logger.error({ err: error }, 'Socket handshake failed');
      if (status === 401 || status === 403) {
        refuse(code);
      } else {
        // The failure is temporary. A client retries after a closed transport, but not a refusal.
        socket.conn.close();
      }
      return undefined;
    }
  }

  io.use(async (socket, next) => {
    socket.data.caller = await authenticateSocket(socket, (code) => next(new Error(code)));
    if (socket.data.caller) next();
  });
  io.on('connection', (socket) => {
    const { id, sessionOtpVerified } = socket.data.caller;
    socket.join(sessionOtpVerified ? id : [id, UNVERIFIED_ROOM]);
    // A session that ended during the handshake could not disconnect a socket outside its room.
    authenticateSocket(socket, () => socket.disconnect(true));
  });

  function emitToUser(userId, eventName, payload) {
    // The adapter would make this process's sockets wait for its NOTIFY to the other processes.
    const localSocketIds = [...(io.sockets.adapter.rooms.get(userId) ?? [])];
    io.local.to(userId).emit(eventName, payload);
    io.to(userId).except(localSocketIds).emit(eventName, payload);
  }

  return {
    attach: (httpServer) => io.attach(httpServer),
    emitToUser,
    disconnectUser: (userId) => io.in(userId).disconnectSockets(true),
    disconnectUnverifiedUsers: () => io.in(UNVERIFIED_ROOM).disconnectSockets(true),
    /** Closes the sockets and the attached HTTP server, after its requests in flight. */
    async close() {
      await io.close();
      await connections.close();
    },
  };
}
