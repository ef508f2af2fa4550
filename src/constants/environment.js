import Constants from 'expo-constants';

const DEV_SERVER_PORT = 3000;

/** A development build finds the server on the machine that serves its bundle. */
function getDevServerUrl() {
  const [hostname] = (Constants.expoConfig?.hostUri ?? 'localhost').split(':');
  return `http://${hostname}:${DEV_SERVER_PORT}`;
}

export const API_URL = process.env.EXPO_PUBLIC_API_URL ?? getDevServerUrl();
