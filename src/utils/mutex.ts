/** Returns a function that runs the tasks of each key one at a time, in call order. */
export function createKeyedMutex(): <Result>(key: string, task: () => Promise<Result>) => Promise<Result> {
  const lastTasks = new Map<string, Promise<unknown>>();

  return async function runExclusive(key, task) {
    const result = (lastTasks.get(key) ?? Promise.resolve()).then(task, task);
    lastTasks.set(key, result);
    try {
      return await result;
    } finally {
      if (lastTasks.get(key) === result) {
        lastTasks.delete(key);
      }
    }
  };
}
