import { setImmediate } from 'node:timers/promises';
import { notifyManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { queryClient } from '../src/services/queryClient';
import { startServices } from '../src/services/startupService';
import { useConfigStore } from '../src/store/configStore';
import { endSession, getCurrentUser, startSession } from '../src/store/sessionStore';
import { hideToast } from '../src/store/toastStore';
import { fakeApi } from './fakeApi';
import { buildConfig } from './fixtures';
import { resetTestDevice, testDevice } from './testDevice';

export const EMPTY_LIST = { items: [], nextCursor: null };

function setDefaultResponses() {
  fakeApi.setResponse('GET /config', () => useConfigStore.getState().config);
  fakeApi.setResponse('GET /me', getCurrentUser);
  fakeApi.setResponse('GET /trips/active', { trip: null });
  fakeApi.setResponse('GET /trips/recent-destinations', EMPTY_LIST);
  fakeApi.setResponse('GET /drivers/me/trip-offers', EMPTY_LIST);
}

/** Timers would delay the results of queries past `flushPromises`, and keep Jest from exiting. */
function disableQueryTimers() {
  const { queries, mutations } = queryClient.getDefaultOptions();
  queryClient.setDefaultOptions({
    queries: { ...queries, retry: false, gcTime: Infinity },
    mutations: { ...mutations, gcTime: Infinity },
  });
  notifyManager.setScheduler((callback) => Promise.resolve().then(callback));
}

/** Runs the app's services on the fake API, socket and device. Each test starts signed out. */
export function setUpServices() {
  beforeAll(async () => {
    disableQueryTimers();
    setDefaultResponses();
    await startServices(testDevice);
  });

  beforeEach(async () => {
    fakeApi.reset();
    setDefaultResponses();
    endSession();
    await flushPromises();
    hideToast();
    queryClient.clear();
    resetTestDevice();
    useConfigStore.setState({ config: buildConfig() });
  });
}

export function signInAs(user) {
  startSession({ token: `token-of-${user.id}`, user });
}

/** Resolves once every pending promise callback has run, replies of the fake API included. */
export function flushPromises() {
  return setImmediate();
}

/** @param {'active' | 'background'} appState */
export async function setAppState(appState) {
  AppState.currentState = appState;
  for (const [eventName, listener] of AppState.addEventListener.mock.calls) {
    if (eventName === 'change') listener(appState);
  }
  await flushPromises();
}

/** Defers the replies to `operation`. The returned function sends its argument as the reply. */
export function holdResponse(operation) {
  let sendResponse;
  const response = new Promise((resolve) => {
    sendResponse = resolve;
  });
  fakeApi.setResponse(operation, () => response);
  return (body) => {
    sendResponse(body);
    return flushPromises();
  };
}
