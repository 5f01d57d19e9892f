const queueTails = new WeakMap();

/** Runs `task` after every earlier task for the same `resource` has settled. */
export const runExclusively = (resource, task) => {
  const result = Promise.resolve(queueTails.get(resource)).then(task);
  queueTails.set(
    resource,
    Promise.allSettled([result]).then(() => undefined),
  );
  return result;
};
