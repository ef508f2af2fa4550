import { AppState } from 'react-native';
import { SESSION_ERROR_CODES } from '../api/apiError';
import { socket } from '../api/socketClient';
import { useConnectionStore } from '../store/connectionStore';
import { useSessionStore } from '../store/sessionStore';
import { getDevice } from './deviceService';
import { handleSessionError } from './sessionService';
import { synchronizeWithServer } from './synchronizationService';

const HANDSHAKE_RETRY_DELAY_MS = 3_000;

function connectSocket() {
  const { token } = useSessionStore.getState();
  if (!token) return;
  socket.auth = { token };
  socket.connect();
}

/** Replaces the connection, since a dead socket looks alive for longer than a trip offer lasts. */
function reconnectToServer() {
  socket.disconnect();
  useConnectionStore.setState({ isReconnecting: false });
  connectSocket();
  synchronizeWithServer();
}

function handleConnect() {
  useConnectionStore.setState({ isReconnecting: false });
  synchronizeWithServer();
}

function handleConnectError(error) {
  if (SESSION_ERROR_CODES.includes(error.message)) {
    handleSessionError(error.message);
    return;
  }
  useConnectionStore.setState({ isReconnecting: true });
  // Socket.IO retries a transport failure by itself, but not a refused handshake.
  if (!socket.active) setTimeout(connectSocket, HANDSHAKE_RETRY_DELAY_MS);
}

function handleDisconnect(reason) {
  // The server closes the sockets of a revoked token. The next handshake's refusal says why.
  if (reason === 'io server disconnect') connectSocket();
}

function handleNetworkChange(isOnline) {
  const wasOnline = useConnectionStore.getState().isOnline;
  useConnectionStore.setState({ isOnline });
  if (isOnline && !wasOnline) reconnectToServer();
}

export function startConnectionService() {
  socket.on('connect', handleConnect);
  socket.on('connect_error', handleConnectError);
  socket.on('disconnect', handleDisconnect);
  getDevice().network.subscribe(handleNetworkChange);
  AppState.addEventListener('change', (appState) => {
    if (appState === 'active') reconnectToServer();
  });
  useSessionStore.subscribe((state, previousState) => {
    if (state.token !== previousState.token) reconnectToServer();
  });
  reconnectToServer();
}
