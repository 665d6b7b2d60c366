/** Runs asynchronous tasks one at a time. A rejected task does not stop the next. */
export function createTaskQueue() {
  let lastTask = Promise.resolve();
  return {
    enqueue(task) {
      const result = lastTask.then(task);
      lastTask = result.catch(() => {});
      return result;
    },
    waitUntilIdle: () => lastTask,
  };
}

/** Runs `task` and logs its failure instead of rejecting. Resolves with whether it succeeded. */
export async function runIsolated(description, task) {
  try {
    await task();
    return true;
  } catch (error) {
    console.warn(`${description} failed`, error);
    return false;
  }
}
