// Starts the API, Metro and the preview. When one exits, the others stop.
import { existsSync, readFileSync } from 'node:fs';
import { exitWithError } from './lib/commands.mjs';
import { readFreePort } from './lib/ports.mjs';
import { requireServerPackages } from './lib/python.mjs';

const requireNodePackages = () => {
  const { engines } = JSON.parse(readFileSync('package.json', 'utf8'));
  const minimum = engines.node.replace('>=', '');
  const current = process.versions.node;
  if (current.localeCompare(minimum, 'en', { numeric: true }) < 0) {
    exitWithError(`Node.js ${minimum} or later is required, not ${current}.`);
  }
  if (!existsSync('node_modules/concurrently')) {
    exitWithError('The JavaScript packages are missing. Run "npm ci".');
  }
};

requireNodePackages();
requireServerPackages();
const apiPort = await readFreePort('API_PORT', 8000);
const metroPort = await readFreePort('METRO_PORT', 8081);
const previewPort = await readFreePort('PREVIEW_PORT', 5173);

console.log(`Preview  http://localhost:${previewPort}`);
console.log(`API      http://localhost:${apiPort}`);
console.log(`Metro    http://localhost:${metroPort}`);

const { concurrently } = await import('concurrently');
const { result } = concurrently(
  [
    {
      name: 'api',
      command: 'node scripts/startApi.mjs --reload --reload-dir=twoply_server',
    },
    {
      name: 'metro',
      command: `react-native start --no-interactive --port ${metroPort}`,
    },
    { name: 'preview', command: 'vite --config dev/preview/vite.config.mjs' },
  ],
  { killOthersOn: ['success', 'failure'], prefixColors: 'auto' },
);
await result.catch(() => process.exit(1));
