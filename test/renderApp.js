import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { App } from '../src/App';
import { fakeSocket } from './fakeSocket';
import { testDevice } from './testDevice';
import { flushPromises, signInAs } from './testServices';

/** Renders the whole app, signed in as `user` when one is given. Needs `setUpServices()`. */
export async function renderApp(user) {
  if (user) signInAs(user);
  render(<App device={testDevice} />);
  await act(flushPromises);
}

export async function pressButton(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await act(flushPromises);
}

/** Runs `change` and renders its results, replies of the fake API included. */
export async function applyChange(change) {
  await act(async () => change());
  await act(flushPromises);
}

export const advanceTime = (durationMs) =>
  applyChange(() => jest.advanceTimersByTimeAsync(durationMs));

export const setIsOnline = (isOnline) =>
  applyChange(() => testDevice.network.state.setState({ isOnline }));

export const pressAndroidBack = () =>
  applyChange(() => DeviceEventEmitter.emit('hardwareBackPress'));

export const emitServerEvent = (eventName, payload) =>
  applyChange(() => fakeSocket.emit(eventName, payload));

/** Presses the item without opening the drawer, whose animation does not run under Jest. */
export async function openMenuItem(name) {
  fireEvent.press(screen.getByLabelText(name, { includeHiddenElements: true }));
  await act(flushPromises);
}
