export type RunSerially = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs tasks one at a time, in call order, whether or not they reject. */
export function createSerialQueue(): RunSerially {
  let previousTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const currentTask = previousTask.then(task);
    previousTask = Promise.allSettled([currentTask]);
    return currentTask;
  };
}
