import { createServer } from 'node:net';
import { exitWithError } from './commands.mjs';

const MAX_PORT = 65535;

/** Reads a TCP port from the environment variable `name`. */
export const readPort = (name, defaultPort) => {
  const port = Number(process.env[name] ?? defaultPort);
  if (!Number.isInteger(port) || port < 1 || port > MAX_PORT) {
    exitWithError(
      `${name} must be an integer from 1 to ${MAX_PORT}, not "${process.env[name]}".`,
    );
  }
  return port;
};

/** Like `readPort`, and exits if the port cannot be bound. */
export const readFreePort = (name, defaultPort) => {
  const port = readPort(name, defaultPort);
  return new Promise(resolve => {
    const server = createServer();
    server.once('error', ({ code }) =>
      exitWithError(
        `Port ${port} is not available (${code}). Free it, or set ${name} to another port.`,
      ),
    );
    server.listen(port, () => server.close(() => resolve(port)));
  });
};
