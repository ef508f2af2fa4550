import { io } from 'socket.io-client';
import { API_URL } from '../constants/environment';

/** Receives the server's events. Commands go over HTTP. */
export const socket = io(API_URL, { autoConnect: false, transports: ['websocket'] });
