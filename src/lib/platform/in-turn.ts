const forget = () => undefined;

/** Runs tasks one at a time, in the order given. One that fails does not stop the next. */
export function createTurns(): <T>(task: () => Promise<T>) => Promise<T> {
  let last = Promise.resolve();
  return (task) => {
    const result = last.then(task);
    last = result.then(forget, forget);
    return result;
  };
}
