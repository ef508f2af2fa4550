import { createSocketPushGateway } from '../src/push/socketPushGateway.js';

/** A PushGateway that records each message and emits it over the socket. */
export function createFakePushGateway(dependencies) {
  const socketPushGateway = createSocketPushGateway(dependencies);
  const messages = [];

  return {
    async send(userId, payload) {
      messages.push({ userId, payload });
      await socketPushGateway.send(userId, payload);
    },
    registerToken: socketPushGateway.registerToken,
    getPayloads: (userId) =>
      messages.filter((message) => message.userId === userId).map((message) => message.payload),
  };
}
