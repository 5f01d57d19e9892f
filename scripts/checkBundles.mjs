// Builds the release bundle of each platform, rejects development code in it and
// compiles it to Hermes bytecode. Usage: node scripts/checkBundles.mjs [ios|android]
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY, runCommand } from './lib/commands.mjs';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/bundles');
const PLATFORMS = ['ios', 'android'];
const FORBIDDEN_SOURCE_PATTERN =
  /^(dev|test)\/|(^|\/)node_modules\/react-native-web\//;
const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

// Like the Xcode and Gradle builds, this leaves minification to hermesc.
const buildBundle = (platform, bundlePath, sourceMapPath) =>
  runCommand(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);

/** Returns the bundled files as POSIX paths relative to the project root. */
const readSourcePaths = sourceMapPath =>
  JSON.parse(readFileSync(sourceMapPath, 'utf8')).sources.map(source =>
    path
      .relative(ROOT_DIRECTORY, path.resolve(ROOT_DIRECTORY, source))
      .replaceAll(path.sep, '/'),
  );

const assertReleaseSources = (platform, sourcePaths) => {
  // Without this, a change of path format would make the next check vacuous.
  if (!sourcePaths.includes('index.js')) {
    throw new Error(`The ${platform} source map does not list index.js.`);
  }
  const forbiddenPaths = sourcePaths.filter(sourcePath =>
    FORBIDDEN_SOURCE_PATTERN.test(sourcePath),
  );
  if (forbiddenPaths.length > 0) {
    const list = forbiddenPaths.join('\n');
    throw new Error(`The ${platform} bundle has development code:\n${list}`);
  }
};

const compileBytecode = (bundlePath, bytecodePath) =>
  runCommand(
    path.join(
      ROOT_DIRECTORY,
      'node_modules/hermes-compiler/hermesc',
      HERMESC_PATHS[process.platform],
    ),
    [
      '-emit-binary',
      '-O',
      '-w',
      '-output-source-map',
      `-out=${bytecodePath}`,
      bundlePath,
    ],
  );

const checkBundle = platform => {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);

  buildBundle(platform, bundlePath, sourceMapPath);
  const sourcePaths = readSourcePaths(sourceMapPath);
  assertReleaseSources(platform, sourcePaths);
  compileBytecode(bundlePath, bytecodePath);

  const sizeKiB = Math.round(statSync(bytecodePath).size / 1024);
  console.log(
    `${platform}: ${sourcePaths.length} modules, ${sizeKiB} KiB of bytecode`,
  );
};

try {
  const requestedPlatforms = process.argv.slice(2);
  if (!requestedPlatforms.every(platform => PLATFORMS.includes(platform))) {
    throw new Error(`Each argument must be one of: ${PLATFORMS.join(', ')}.`);
  }
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  (requestedPlatforms.length > 0 ? requestedPlatforms : PLATFORMS).forEach(
    checkBundle,
  );
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
