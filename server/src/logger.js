import pino from 'pino';

/** Omits every other property: a pg error's `detail`, for one, quotes the values of the row. */
export function serializeError(error) {
  return { type: error.name, code: error.code, message: error.message, stack: error.stack };
}

export function createLogger(level, destination) {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
