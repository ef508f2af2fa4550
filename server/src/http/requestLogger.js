import { randomUUID } from 'node:crypto';
import { pinoHttp } from 'pino-http';
import { serializeError } from '../logger.js';

function getOperationId(request) {
  return request.openapi?.schema?.operationId;
}

/** A large fleet sends hundreds of position reports a second, which would fill the log. */
function getLogLevel(request, response) {
  const isRoutine = getOperationId(request) === 'reportLocation' && response.statusCode === 200;
  return isRoutine ? 'debug' : 'info';
}

/** Logs the matched operation, never the URL or headers, which hold positions and tokens. */
export function createRequestLogger(logger) {
  return pinoHttp({
    logger,
    quietReqLogger: true,
    quietResLogger: true,
    wrapSerializers: false,
    customLogLevel: getLogLevel,
    customAttributeKeys: { reqId: 'requestId', res: 'response' },
    genReqId(_request, response) {
      const requestId = randomUUID();
      response.setHeader('X-Request-Id', requestId);
      return requestId;
    },
    serializers: {
      err: serializeError,
      // pino-http serializes the request even when the quiet options leave it out of the log.
      req: () => undefined,
      response: (response) => ({
        operationId: getOperationId(response.req),
        status: response.statusCode,
      }),
    },
  });
}
