/** Returns `enqueueTask(task)`, which runs async tasks one at a time, in order. */
export const createTaskQueue = () => {
  let queueTail = Promise.resolve();
  return task => {
    const result = queueTail.then(task);
    queueTail = Promise.allSettled([result]).then(() => undefined);
    return result;
  };
};
