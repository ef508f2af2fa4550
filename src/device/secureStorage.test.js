import * as SecureStore from 'expo-secure-store';
import { secureStorage } from './secureStorage';

jest.mock('expo-secure-store', () => ({
  ...jest.createMockFromModule('expo-secure-store'),
  // The native module provides this value.
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
}));

it('stores a value so that a background task can read it on a locked phone', async () => {
  await secureStorage.setItem('session', 'value');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session', 'value', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

it('reads a stored value', async () => {
  SecureStore.getItemAsync.mockImplementation(async (key) => `value of ${key}`);

  expect(await secureStorage.getItem('session')).toBe('value of session');
});
