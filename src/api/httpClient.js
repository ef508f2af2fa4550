import axios from 'axios';
import { API_URL } from '../constants/environment';
import { ApiError, SESSION_ERROR_CODES } from './apiError';
import { synchronizeServerClock } from './serverClock';

// Longer than the server's timeout on sending a WhatsApp code.
const REQUEST_TIMEOUT_MS = 15_000;

let session = { getToken: () => null, onSessionError: () => {} };

/** Resolves to the response body, and rejects with an ApiError. */
export const httpClient = axios.create({ baseURL: API_URL, timeout: REQUEST_TIMEOUT_MS });

/** @param {{ getToken: () => string | null, onSessionError: (code: string) => void }} callbacks */
export function configureHttpSession(callbacks) {
  session = callbacks;
}

/** A reply that outlives its sign-in must neither restore that user's data nor end the next one. */
function isFromEndedSession({ sessionToken }) {
  return sessionToken !== null && sessionToken !== session.getToken();
}

function convertToApiError(error) {
  if (axios.isCancel(error) || isFromEndedSession(error.config)) {
    return new ApiError('request_cancelled');
  }
  if (!error.response) return new ApiError('network_error', { message: error.message });
  // A reverse proxy answers with a body of its own while the server is down.
  const { code = 'service_unavailable', message, details } = error.response.data?.error ?? {};
  return new ApiError(code, { message, details });
}

httpClient.interceptors.request.use((config) => {
  config.sessionToken = session.getToken();
  if (config.sessionToken) config.headers.Authorization = `Bearer ${config.sessionToken}`;
  return config;
});

httpClient.interceptors.response.use(
  (response) => {
    if (isFromEndedSession(response.config)) throw new ApiError('request_cancelled');
    const serverTime = response.headers['x-server-time'];
    // Without the header, the reply is a captive portal's or a carrier's page.
    if (!serverTime) throw new ApiError('network_error', { message: 'X-Server-Time is missing' });
    synchronizeServerClock(Number(serverTime));
    return response.data;
  },
  (error) => {
    const apiError = convertToApiError(error);
    if (SESSION_ERROR_CODES.includes(apiError.code)) session.onSessionError(apiError.code);
    throw apiError;
  },
);
