// Starts the dev server, Metro for the phone's development build, and the browser preview.
import { once } from 'node:events';
import { existsSync, readFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { parseArgs } from 'node:util';
import concurrently from 'concurrently';
import { createExpoEnvironment } from './expoEnvironment.mjs';

// src/constants/environment.js expects the server on this port.
const SERVER_PORT = 3000;
const METRO_PORT = 8081;
const PREVIEW_PORT = 8082;
const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;

const { values: flags } = parseArgs({
  options: { lan: { type: 'boolean' }, 'no-simulation': { type: 'boolean' } },
});

const COMMANDS = [
  {
    name: 'server',
    command: `node server/dev/main.js ${flags['no-simulation'] ? '--no-simulation' : ''}`,
    env: { HOST: flags.lan ? '0.0.0.0' : '127.0.0.1', PORT: SERVER_PORT },
    readyText: 'Ready at',
  },
  {
    name: 'metro',
    command: `expo start --dev-client --port ${METRO_PORT} ${flags.lan ? '--lan' : '--localhost'}`,
    // A headless Expo CLI neither announces itself on the network nor downloads the debugger.
    env: { ...createExpoEnvironment('dev'), EXPO_UNSTABLE_HEADLESS: flags.lan ? '0' : '1' },
    readyText: 'Waiting on',
  },
  {
    name: 'preview',
    command: `expo start dev --web --port ${PREVIEW_PORT} --localhost`,
    env: { ...createExpoEnvironment('dev'), EXPO_UNSTABLE_HEADLESS: '1', BROWSER: 'none' },
    readyText: 'Waiting on',
  },
];

async function assertPortFree(port) {
  const server = createServer().listen(port, '127.0.0.1');
  await once(server, 'listening').catch(({ code }) => {
    throw new Error(`Cannot listen on port ${port} (${code}); stop the program that uses it.`);
  });
  await once(server.close(), 'close');
}

/** Runs before any command starts, so that a failure is one line and not lost among their logs. */
async function prepareEnvironment() {
  if (!existsSync('server/node_modules')) {
    throw new Error("The server's packages are not installed; run `npm ci --prefix server`.");
  }
  const localDatabase = await import('../server/dev/localDatabase.js');
  await localDatabase.createDatabaseIfAbsent(localDatabase.DEV_DATABASE_URL);
  await Promise.all([SERVER_PORT, METRO_PORT, PREVIEW_PORT].map(assertPortFree));
}

function waitUntilReady({ index, stdout }) {
  return new Promise((resolve) => {
    stdout.subscribe((output) => {
      if (output.includes(COMMANDS[index].readyText)) resolve();
    });
  });
}

/** Metro bundles on the first request, and the page would stay blank until it finished. */
async function buildPreviewBundle() {
  console.log('Bundling the browser preview; the first time takes a minute or two...');
  const html = await (await fetch(PREVIEW_URL)).text();
  const [, bundlePath] = html.match(/<script src="([^"]+)"/);
  await (await fetch(new URL(bundlePath, PREVIEW_URL))).arrayBuffer();
}

function printSummary() {
  const logins = Object.values(JSON.parse(readFileSync('dev/testLogins.json', 'utf8')));
  const phoneHint = flags.lan
    ? 'open to the local network, like the API'
    : 'for a phone, run `npm run dev:phone`';
  console.log(`
Trosi is ready. Ctrl-C stops it.

  Browser preview  ${PREVIEW_URL}
  API              http://localhost:${SERVER_PORT}
  Metro            http://localhost:${METRO_PORT} (${phoneHint})

Test logins. The administrator needs a code, which appears here and in the dev panel.

${logins.map(({ phone, description }) => `  ${phone}  ${description}`).join('\n')}
`);
}

await prepareEnvironment().catch((error) => {
  console.error(error.message);
  process.exit(1);
});

const { commands, result } = concurrently(COMMANDS, {
  killOthersOn: ['failure', 'success'],
  prefixColors: ['blue', 'magenta', 'green'],
});
Promise.all(commands.map(waitUntilReady))
  .then(buildPreviewBundle)
  .then(printSummary, (error) => console.error(`Cannot load ${PREVIEW_URL}: ${error.message}`));
// concurrently has already printed which command failed.
await result.catch(() => process.exit(1));
