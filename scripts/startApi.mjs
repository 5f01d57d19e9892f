// Migrates the database and serves the API for development and end-to-end
// tests. Arguments are passed to uvicorn.
import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { readPort } from './lib/ports.mjs';
import {
  requireServerPackages,
  runPythonModule,
  SERVER_DIRECTORY,
  VENV_PYTHON,
} from './lib/python.mjs';

requireServerPackages();

const previewPort = readPort('PREVIEW_PORT', 5173);
const env = {
  CORS_ORIGINS: JSON.stringify(
    ['localhost', '127.0.0.1'].map(host => `http://${host}:${previewPort}`),
  ),
  // A restart invalidates the tokens, and the app renews them.
  SIGNING_KEY: randomBytes(32).toString('hex'),
  // Every development profile registers from the same address.
  REGISTRATIONS_PER_HOUR: '100000',
  ...process.env,
};

runPythonModule(['alembic', 'upgrade', 'head'], env);

const uvicorn = spawn(
  VENV_PYTHON,
  [
    '-m',
    'uvicorn',
    'twoply_server.app:create_app',
    '--factory',
    `--host=${process.env.API_HOST ?? '127.0.0.1'}`,
    `--port=${readPort('API_PORT', 8000)}`,
    '--no-access-log',
    ...process.argv.slice(2),
  ],
  { cwd: SERVER_DIRECTORY, env, stdio: 'inherit' },
);
for (const signal of ['SIGINT', 'SIGTERM']) {
  process.on(signal, () => uvicorn.kill('SIGTERM'));
}
uvicorn.on('exit', status => process.exit(status ?? 0));
