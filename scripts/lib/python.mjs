import { createHash } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { exitWithError, ROOT_DIRECTORY, runCommand } from './commands.mjs';

export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
export const VENV_DIRECTORY = path.join(SERVER_DIRECTORY, '.venv');
export const VENV_PYTHON = path.join(VENV_DIRECTORY, 'bin', 'python');
export const LOCK_FILE = path.join(SERVER_DIRECTORY, 'requirements-dev.txt');

/** Holds the hash of the lock file that was last installed completely. */
export const INSTALLED_HASH_FILE = path.join(VENV_DIRECTORY, 'lock.sha256');

export const getLockFileHash = () =>
  createHash('sha256').update(readFileSync(LOCK_FILE)).digest('hex');

export const requireServerPackages = () => {
  if (
    !existsSync(VENV_PYTHON) ||
    !existsSync(INSTALLED_HASH_FILE) ||
    readFileSync(INSTALLED_HASH_FILE, 'utf8') !== getLockFileHash()
  ) {
    exitWithError(
      'The server packages are missing or out of date. Run "npm run setup:server".',
    );
  }
};

/** Runs `python -m ...args` in server/ with the virtual environment. */
export const runPythonModule = (args, env = process.env) =>
  runCommand(VENV_PYTHON, ['-m', ...args], { cwd: SERVER_DIRECTORY, env });
