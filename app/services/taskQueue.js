/** Runs each task after the previous one has settled. */
export function createTaskQueue() {
  let lastTask = Promise.resolve();
  return {
    enqueueTask(task) {
      lastTask = lastTask.then(task, task);
      return lastTask;
    },
  };
}
