import { EVENT_SCRIPTS } from './eventScripts.mjs';
import { startScriptedSocketServer } from './scriptedSocketServer.mjs';

const scriptName = process.argv[2];
if (!Object.hasOwn(EVENT_SCRIPTS, scriptName)) {
  console.error(`Usage: npm run dev:socket -- <${Object.keys(EVENT_SCRIPTS).join('|')}>`);
  process.exit(1);
}

const { url } = await startScriptedSocketServer({
  port: 3001,
  apiPort: 3000,
  intervalMs: 5_000,
  generateEvents: EVENT_SCRIPTS[scriptName],
});
console.log(`Playing ${scriptName}. In another terminal: EXPO_PUBLIC_API_URL=${url} npm run dev`);
