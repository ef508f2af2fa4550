/** Records a failure that no screen shows, such as a background refresh that a later one repeats. */
export function logError(operationName, error) {
  console.warn(`${operationName} failed: ${error.message}`);
}
