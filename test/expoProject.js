import { spawnSync } from 'node:child_process';
import { copyFileSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PROJECT_ROOT = path.resolve(__dirname, '..');

/** Mirrors the app's configuration in a temporary directory, without its .env or native projects. */
export function createTemporaryExpoProject() {
  const directory = mkdtempSync(path.join(tmpdir(), 'trosi-expo-project-'));
  for (const name of ['app.config.js', 'package.json']) {
    copyFileSync(path.join(PROJECT_ROOT, name), path.join(directory, name));
  }
  for (const name of ['assets', 'node_modules', 'plugins']) {
    symlinkSync(path.join(PROJECT_ROOT, name), path.join(directory, name), 'junction');
  }

  /** Runs the Expo CLI with `environment` in place of the test process's variables. */
  function runExpo(command, environment) {
    return spawnSync(process.execPath, ['node_modules/expo/bin/cli', ...command.split(' ')], {
      cwd: directory,
      encoding: 'utf8',
      env: { PATH: process.env.PATH, TMPDIR: directory, EXPO_OFFLINE: '1', ...environment },
    });
  }

  return { directory, runExpo, remove: () => rmSync(directory, { recursive: true }) };
}
