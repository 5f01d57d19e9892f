// Serves the real API on a database that is deleted on exit.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const directory = mkdtempSync(path.join(tmpdir(), 'twoply-api-'));
process.on('exit', () => rmSync(directory, { recursive: true, force: true }));
process.env.DATABASE_URL = `sqlite:///${path.join(directory, 'api.sqlite3')}`;
process.env.UVICORN_LOG_LEVEL = 'warning';
process.env.PRESENCE_CACHE_SECONDS ??= '0';

await import('../../scripts/startApi.mjs');
