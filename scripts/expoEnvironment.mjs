import { mkdirSync } from 'node:fs';
import { tmpdir, userInfo } from 'node:os';
import path from 'node:path';

/**
 * Returns the environment variables that run the Expo CLI offline, with a Metro cache of its own.
 * The default cache is one temporary directory for all commands and all users of the machine.
 */
export function createExpoEnvironment(cacheName) {
  const temporaryDirectory = path.join(tmpdir(), `trosi-${userInfo().username}`, cacheName);
  mkdirSync(temporaryDirectory, { recursive: true, mode: 0o700 });
  return { EXPO_OFFLINE: '1', TMPDIR: temporaryDirectory, TEMP: temporaryDirectory };
}
