import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, openSync, readFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { setTimeout } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

const MAIN_PATH = fileURLToPath(new URL('../../src/main.js', import.meta.url));
const POLL_INTERVAL_MS = 25;

export async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/**
 * Runs the production entry point with only the variables of `environment`, and writes its output
 * to `logPath`. `exitCode` resolves when the process ends.
 */
export function spawnServerProcess({ environment, logPath }) {
  const logFile = openSync(logPath, 'w');
  const child = spawn(process.execPath, [MAIN_PATH], {
    env: environment,
    stdio: ['ignore', logFile, logFile],
  });
  closeSync(logFile);
  const exitCode = once(child, 'exit').then(([code]) => code);
  const readLog = () => readFileSync(logPath, 'utf8');

  async function waitUntilListening() {
    while (!readLog().includes('"msg":"Listening"')) {
      if (child.exitCode !== null || child.signalCode !== null) {
        throw new Error(`The server exited during start-up: ${readLog()}`);
      }
      await setTimeout(POLL_INTERVAL_MS);
    }
  }

  /** Sends `signal`, and resolves to the exit code. */
  function kill(signal) {
    child.kill(signal);
    return exitCode;
  }

  const url = `http://127.0.0.1:${environment.PORT}`;
  return { url, pid: child.pid, environment, exitCode, readLog, waitUntilListening, kill };
}
