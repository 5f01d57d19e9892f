import { createRequire } from 'node:module';
import path from 'node:path';
import {
  hasFile,
  listFiles,
  readText,
  resolvePath,
  captureOutput,
} from './projectFiles.mjs';

const SWIFT_PARSER_DIRECTORY = 'build/tools/swift-parser';
const KTLINT_DIRECTORY = 'build/tools/ktlint';

const requireToolDirectory = directory => {
  if (!hasFile(directory)) {
    throw new Error(`${directory} is missing; see docs/native.md.`);
  }
  return resolvePath(directory);
};

const createSwiftParser = () => {
  const requireTool = createRequire(
    path.join(requireToolDirectory(SWIFT_PARSER_DIRECTORY), 'package.json'),
  );
  const Parser = requireTool('tree-sitter');
  const parser = new Parser();
  parser.setLanguage(requireTool('tree-sitter-swift'));
  return parser;
};

/** Returns the innermost node of the first syntax error under `node`. */
const findErrorNode = node => {
  const child = node.children.find(({ hasError }) => hasError);
  return child ? findErrorNode(child) : node;
};

export const checkSwiftSyntax = () => {
  const parser = createSwiftParser();
  return listFiles('ios', /\.swift$/).flatMap(filePath => {
    const { rootNode } = parser.parse(readText(filePath));
    if (!rootNode.hasError) {
      return [];
    }
    const lineNumber = findErrorNode(rootNode).startPosition.row + 1;
    return [`${filePath}:${lineNumber} has a syntax error.`];
  });
};

export const checkKotlinStyle = () => {
  const prefix = requireToolDirectory(KTLINT_DIRECTORY);
  // The launcher script reads the variables that activating its environment sets.
  const env = {
    ...process.env,
    CONDA_PREFIX: prefix,
    JAVA_HOME: path.join(prefix, 'lib/jvm'),
  };
  captureOutput(
    path.join(prefix, 'bin/ktlint'),
    ['--relative', ...listFiles('android', /\.kt$/)],
    { env },
  );
  return [];
};
