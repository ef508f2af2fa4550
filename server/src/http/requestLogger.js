import { randomUUID } from 'node:crypto';
import { pinoHttp } from 'pino-http';
import { serializeError } from '../logger.js';

/** Logs the matched operation, never the URL or headers, which hold positions and tokens. */
export function createRequestLogger(logger) {
  return pinoHttp({
    logger,
    quietReqLogger: true,
    quietResLogger: true,
    wrapSerializers: false,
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
        operationId: response.req.openapi?.schema?.operationId,
        status: response.statusCode,
      }),
    },
  });
}
