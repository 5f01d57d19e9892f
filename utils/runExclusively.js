import { createTaskQueue } from './createTaskQueue';

const taskQueues = new WeakMap();

/** Runs `task` after every earlier task for the same `resource` has settled. */
export const runExclusively = (resource, task) => {
  if (!taskQueues.has(resource)) {
    taskQueues.set(resource, createTaskQueue());
  }
  return taskQueues.get(resource)(task);
};
