// Static checks of ios/ and android/ that need neither Xcode nor the Android SDK.
import { captureOutput } from './projectFiles.mjs';
import {
  checkAndroidResources,
  checkAssetCatalogs,
  checkPropertyLists,
} from './resources.mjs';
import { checkKotlinStyle, checkSwiftSyntax } from './sourceSyntax.mjs';
import { checkTurboModules } from './turboModules.mjs';
import {
  checkXcodeMembership,
  checkXcodeReferences,
  checkXcodeVersion,
} from './xcodeProject.mjs';

// These are Jest tests because they load the app's own modules.
const checkJavaScriptContracts = () => {
  captureOutput(process.execPath, [
    'node_modules/jest/bin/jest.js',
    '--runInBand',
    'test/unit/native/',
  ]);
  return [];
};

/** A check returns a message for each problem, or throws. */
const CHECKS = {
  'Xcode project references': checkXcodeReferences,
  'Xcode target membership': checkXcodeMembership,
  'Xcode version number': checkXcodeVersion,
  'Property lists': checkPropertyLists,
  'Asset catalogs': checkAssetCatalogs,
  'Android resources': checkAndroidResources,
  'Swift syntax': checkSwiftSyntax,
  'Kotlin syntax and style': checkKotlinStyle,
  'TurboModule codegen and implementations': checkTurboModules,
  'Specs, adapters, fakes and identifiers': checkJavaScriptContracts,
};

const collectProblems = check => {
  try {
    return check();
  } catch (error) {
    return [error.message];
  }
};

for (const [name, check] of Object.entries(CHECKS)) {
  const problems = [...new Set(collectProblems(check))];
  console.log(`${problems.length === 0 ? 'PASS' : 'FAIL'} ${name}`);
  for (const problem of problems) {
    console.log(`  ${problem}`);
    process.exitCode = 1;
  }
}
