import { io } from 'socket.io-client';
import { onTestFinished } from 'vitest';

/**
 * Connects a socket for the current test and records its events. Rejects with the handshake error
 * when the server refuses. Wait for an event with `expect.poll(() => client.getPayloads(name))`.
 */
export async function connectSocket({ url }, token) {
  const socket = io(url, { transports: ['websocket'], auth: { token }, forceNew: true });
  onTestFinished(() => socket.disconnect());
  const events = [];
  socket.onAny((name, payload) => events.push({ name, payload }));
  await new Promise((resolve, reject) => {
    socket.once('connect', resolve);
    socket.once('connect_error', reject);
  });

  function getPayloads(eventName) {
    return events.filter((event) => event.name === eventName).map((event) => event.payload);
  }

  return { socket, getPayloads };
}
