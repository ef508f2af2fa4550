import { EventEmitter } from 'node:events';

/** Replaces the Socket.IO client. `emit` delivers an event as if the server had sent it. */
export const fakeSocket = Object.assign(new EventEmitter(), {
  connected: false,
  connect() {
    fakeSocket.connected = true;
  },
  disconnect() {
    fakeSocket.connected = false;
  },
});
