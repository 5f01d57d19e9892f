import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../lib/commands.mjs';

export const PBXPROJ_PATH = 'ios/Twoply.xcodeproj/project.pbxproj';

export const resolvePath = (...segments) =>
  path.resolve(ROOT_DIRECTORY, ...segments);

export const hasFile = filePath => existsSync(resolvePath(filePath));

export const readText = filePath => readFileSync(resolvePath(filePath), 'utf8');

export const readJson = filePath => JSON.parse(readText(filePath));

/** Returns the first capture group of every match of the global `pattern`. */
export const findCaptures = (text, pattern) =>
  [...text.matchAll(pattern)].map(match => match[1]);

/** Returns stdout; throws with the command's output if it exits non-zero. */
export const captureOutput = (command, args, options) => {
  const { error, status, stdout, stderr } = spawnSync(command, args, {
    cwd: ROOT_DIRECTORY,
    encoding: 'utf8',
    ...options,
  });
  if (error) {
    throw new Error(`Cannot run ${command}: ${error.message}`);
  }
  if (status !== 0) {
    throw new Error(`${command} exited with ${status}:\n${stdout}${stderr}`);
  }
  return stdout;
};

/** Lists the files under `directory` that Git does not ignore. */
export const listFiles = (directory, pattern) =>
  captureOutput('git', ['ls-files', '-zco', '--exclude-standard', directory])
    .split('\0')
    .filter(filePath => pattern.test(filePath) && hasFile(filePath));
