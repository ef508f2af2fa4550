import { AxiosError } from 'axios';
import { httpClient } from '../src/api/httpClient';

const handlersByOperation = new Map();
let requests = [];

/** Throw the result from a handler to answer with an API error. */
export function createErrorResponse(code, details) {
  return Object.assign(new Error(code), { body: { error: { code, message: code, details } } });
}

export const fakeApi = {
  /**
   * Sets the reply to an operation such as `GET /me`: a body, or a function of `{ body, params }`
   * that returns or resolves to one.
   */
  setResponse(operation, response) {
    handlersByOperation.set(operation, typeof response === 'function' ? response : () => response);
  },
  /** Fails an operation with an API error code, or with no reply for `network_error`. */
  setError(operation, code, details) {
    fakeApi.setResponse(operation, () => {
      throw code === 'network_error'
        ? new Error('Network Error')
        : createErrorResponse(code, details);
    });
  },
  /** Returns the `{ operation, body, params }` of the requests so far, to `operation` or to any. */
  getRequests(operation) {
    return requests.filter((request) => !operation || request.operation === operation);
  },
  reset() {
    handlersByOperation.clear();
    requests = [];
  },
};

export function getRequestBodies(operation) {
  return fakeApi.getRequests(operation).map(({ body }) => body);
}

httpClient.defaults.adapter = async (config) => {
  const operation = `${config.method.toUpperCase()} ${config.url}`;
  const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
  const request = { operation, body, params: config.params };
  requests.push(request);
  try {
    const handleRequest = handlersByOperation.get(operation);
    if (!handleRequest) throw new Error(`fakeApi has no response for ${operation}`);
    const data = await handleRequest(request);
    return { config, data, status: 200, headers: { 'x-server-time': String(Date.now()) } };
  } catch (error) {
    throw new AxiosError(
      error.message,
      undefined,
      config,
      undefined,
      error.body && { data: error.body },
    );
  }
};
