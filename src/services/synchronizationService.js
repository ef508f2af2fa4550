import { logError } from '../utils/logError';

const refreshFunctions = [];

/**
 * Registers an async function that re-reads server state. Socket events can be lost, so it runs at
 * launch, on every reconnection and on every return to the foreground, signed in or not.
 */
export function registerRefresh(refreshFunction) {
  refreshFunctions.push(refreshFunction);
}

export function synchronizeWithServer() {
  for (const refreshFunction of refreshFunctions) {
    refreshFunction().catch((error) => logError(refreshFunction.name, error));
  }
}
