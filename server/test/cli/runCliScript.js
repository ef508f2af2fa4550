import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

/** Runs a script of src/cli with additional environment `variables`. Rejects when it fails. */
export function runCliScript(scriptName, variables, args = []) {
  const scriptPath = fileURLToPath(new URL(`../../src/cli/${scriptName}.js`, import.meta.url));
  const options = { env: { ...process.env, ...variables }, timeout: 20_000 };
  return promisify(execFile)(process.execPath, [scriptPath, ...args], options);
}
