import { mkdirSync, readdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import {
  findCaptures,
  hasFile,
  listFiles,
  readJson,
  readText,
  resolvePath,
  captureOutput,
} from './projectFiles.mjs';

const CODEGEN_DIRECTORY = 'build/codegen';
const IOS_MODULE_DIRECTORY = 'ios/Twoply/Modules';
const ANDROID_MODULE_DIRECTORY = 'android/app/src/main/java/app/twoply/modules';

// Runs codegen's two stages directly: generate-codegen-artifacts.js would also
// process every library, and it writes into node_modules.
const runCodegen = ({ name, jsSrcsDir, android }) => {
  rmSync(resolvePath(CODEGEN_DIRECTORY), { recursive: true, force: true });
  mkdirSync(resolvePath(CODEGEN_DIRECTORY), { recursive: true });
  for (const platform of ['ios', 'android']) {
    const schemaPath = resolvePath(CODEGEN_DIRECTORY, `${platform}.json`);
    captureOutput(process.execPath, [
      'node_modules/@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js',
      `--platform=${platform}`,
      schemaPath,
      jsSrcsDir,
    ]);
    captureOutput(process.execPath, [
      'node_modules/react-native/scripts/generate-specs-cli.js',
      `--platform=${platform}`,
      `--schemaPath=${schemaPath}`,
      `--outputDir=${resolvePath(CODEGEN_DIRECTORY, platform)}`,
      `--libraryName=${name}`,
      `--javaPackageName=${android.javaPackageName}`,
      '--libraryType=modules',
    ]);
  }
};

const readGeneratedFile = (platform, fileName) => {
  const directory = resolvePath(CODEGEN_DIRECTORY, platform);
  const filePath = readdirSync(directory, {
    recursive: true,
  }).find(candidate => path.basename(candidate) === fileName);
  if (!filePath) {
    throw new Error(`Codegen did not generate ${fileName}.`);
  }
  return readText(path.join(directory, filePath));
};

/** Returns each instance method as "(type)selector:(type)", without whitespace. */
const listObjectiveCSignatures = source =>
  findCaptures(source, /^- (\([^;{]+)[;{]/gm).map(declaration =>
    declaration.replace(/(:\s*\([^)]*\))\s*\w+/g, '$1').replace(/\s/g, ''),
  );

/** Returns each method that `pattern` matches as "name/parameterCount". */
const listJvmSignatures = (source, pattern) =>
  [...source.matchAll(pattern)].map(([, name, parameters]) => {
    const parameterCount = parameters
      .replace(/<[^>]*>/g, '')
      .split(',')
      .filter(parameter => parameter.trim()).length;
    return `${name}/${parameterCount}`;
  });

/**
 * One entry for each implementation that a spec needs. `specName` is
 * "NativeExample" and `className` is "ExampleModule". Codegen limits a spec
 * whose name ends in "IOS" or "Android" to that platform.
 */
const IMPLEMENTATIONS = [
  {
    excludedSuffix: 'Android',
    getPath: className => `${IOS_MODULE_DIRECTORY}/${className}.mm`,
    listExpectedMethods: (specName, codegenConfig) => {
      const header = readGeneratedFile('ios', `${codegenConfig.name}.h`);
      const pattern = new RegExp(`@protocol ${specName}Spec\\b(.*?)@end`, 'gs');
      return listObjectiveCSignatures(findCaptures(header, pattern).join(''));
    },
    listImplementedMethods: listObjectiveCSignatures,
    isRegistered: (specName, className, codegenConfig) =>
      codegenConfig.ios.modulesProvider[specName] === className,
    registryName: 'codegenConfig.ios.modulesProvider in package.json',
  },
  {
    excludedSuffix: 'IOS',
    getPath: className => `${ANDROID_MODULE_DIRECTORY}/${className}.kt`,
    listExpectedMethods: specName =>
      listJvmSignatures(
        readGeneratedFile('android', `${specName}Spec.java`),
        /abstract [^(;{]*?(\w+)\(([^)]*)\);/g,
      ),
    listImplementedMethods: source =>
      listJvmSignatures(source, /override fun (\w+)\(([^)]*)\)/g),
    isRegistered: (specName, className) =>
      readText(`${ANDROID_MODULE_DIRECTORY}/TwoplyPackage.kt`).includes(
        `${specName}Spec.NAME to ::${className}`,
      ),
    registryName: 'TwoplyPackage.kt',
  },
];

const checkImplementation = (specName, implementation, codegenConfig) => {
  const className = `${specName.replace(/^Native/, '')}Module`;
  const filePath = implementation.getPath(className);
  if (!hasFile(filePath)) {
    return [`${specName} has no implementation at ${filePath}.`];
  }
  const expectedMethods = implementation.listExpectedMethods(
    specName,
    codegenConfig,
  );
  if (expectedMethods.length === 0) {
    return [`Codegen generated no methods for ${filePath}.`];
  }
  const methods = implementation.listImplementedMethods(readText(filePath));
  const problems = expectedMethods
    .filter(method => !methods.includes(method))
    .map(method => `${filePath} does not implement ${method}.`);
  return implementation.isRegistered(specName, className, codegenConfig)
    ? problems
    : [...problems, `${className} is not in ${implementation.registryName}.`];
};

export const checkTurboModules = () => {
  const { codegenConfig } = readJson('package.json');
  if (!codegenConfig) {
    return ['package.json has no codegenConfig.'];
  }
  runCodegen(codegenConfig);
  return listFiles(codegenConfig.jsSrcsDir, /\/Native\w+\.js$/)
    .map(specPath => path.parse(specPath).name)
    .flatMap(specName =>
      IMPLEMENTATIONS.filter(
        ({ excludedSuffix }) => !specName.endsWith(excludedSuffix),
      ).flatMap(implementation =>
        checkImplementation(specName, implementation, codegenConfig),
      ),
    );
};
