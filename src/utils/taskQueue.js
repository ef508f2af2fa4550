/** Returns `enqueue(task)`, which runs async tasks one at a time and settles as its task does. */
export function createTaskQueue() {
  let lastResult = Promise.resolve();
  return function enqueue(task) {
    const runTask = () => task();
    lastResult = lastResult.then(runTask, runTask);
    return lastResult;
  };
}
