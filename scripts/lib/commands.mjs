import { spawnSync } from 'node:child_process';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');

/** Prints `message` as one line on stderr and exits with status 1. */
export const exitWithError = message => {
  console.error(message);
  process.exit(1);
};

/** Runs `command` in the foreground, and exits with its status if it fails. */
export const runCommand = (command, args, options) => {
  const { error, status } = spawnSync(command, args, {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
    ...options,
  });
  if (error) {
    exitWithError(`Cannot run ${command}: ${error.message}`);
  }
  if (status !== 0) {
    process.exit(status ?? 1);
  }
};
