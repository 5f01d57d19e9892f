// Creates server/.venv and installs the locked packages into it.
import { spawnSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { exitWithError, runCommand } from './lib/commands.mjs';
import {
  getLockFileHash,
  INSTALLED_HASH_FILE,
  LOCK_FILE,
  runPythonModule,
  VENV_DIRECTORY,
} from './lib/python.mjs';

const PYTHON_CHECK =
  'import ensurepip, sys; sys.exit(sys.version_info < (3, 11))';

const python = process.env.PYTHON ?? 'python3';
if (spawnSync(python, ['-c', PYTHON_CHECK]).status !== 0) {
  exitWithError(
    `"${python}" is not Python 3.11 or later with the venv module. Install it, or set PYTHON to its path.`,
  );
}

runCommand(python, ['-m', 'venv', VENV_DIRECTORY]);
runPythonModule(['pip', 'install', '--quiet', '--requirement', LOCK_FILE]);
writeFileSync(INSTALLED_HASH_FILE, getLockFileHash());
console.log('The server packages are installed in server/.venv.');
