import path from 'node:path';
import {
  findCaptures,
  hasFile,
  listFiles,
  readJson,
  readText,
  captureOutput,
} from './projectFiles.mjs';

const ANDROID_MAIN_DIRECTORY = 'android/app/src/main';
const PLIST_TO_JSON_PROGRAM =
  'import json, plistlib, sys; print(json.dumps(plistlib.loads(sys.stdin.buffer.read()), default=str))';
const PARSE_XML_PROGRAM =
  'import sys, xml.etree.ElementTree as tree; tree.parse(sys.stdin.buffer)';

const runPython = (program, filePath) => {
  try {
    return captureOutput('python3', ['-c', program], {
      input: readText(filePath),
    });
  } catch (error) {
    const reason = error.message.trim().split('\n').at(-1);
    throw new Error(`Cannot parse ${filePath}: ${reason}`);
  }
};

const readPropertyList = filePath =>
  JSON.parse(runPython(PLIST_TO_JSON_PROGRAM, filePath));

export const checkPropertyLists = () => {
  listFiles('ios', /\.(plist|entitlements|xcprivacy)$/).forEach(
    readPropertyList,
  );
  const { UIAppFonts } = readPropertyList('ios/Twoply/Info.plist');
  return listFiles('assets/fonts', /\.ttf$/)
    .filter(fontPath => !UIAppFonts.includes(path.basename(fontPath)))
    .map(fontPath => `${fontPath} is not listed in UIAppFonts.`);
};

export const checkAssetCatalogs = () =>
  listFiles('ios', /\.xcassets\/.*Contents\.json$/)
    .flatMap(contentsPath =>
      (readJson(contentsPath).images ?? [])
        .filter(({ filename }) => filename)
        .map(({ filename }) => path.join(path.dirname(contentsPath), filename)),
    )
    .filter(imagePath => !hasFile(imagePath))
    .map(imagePath => `${imagePath} is referenced but missing.`);

/** Returns the "type/name" of each resource that the file defines. */
const listDefinedResources = filePath => {
  const [type] = path.basename(path.dirname(filePath)).split('-');
  return type === 'values'
    ? [...readText(filePath).matchAll(/<(\w+) name="([\w.]+)"/g)].map(
        ([, tagName, name]) => `${tagName}/${name}`,
      )
    : [`${type}/${path.parse(filePath).name}`];
};

export const checkAndroidResources = () => {
  const definedResources = listFiles(
    `${ANDROID_MAIN_DIRECTORY}/res`,
    /\.(xml|png)$/,
  ).flatMap(listDefinedResources);
  return listFiles(ANDROID_MAIN_DIRECTORY, /\.xml$/).flatMap(filePath => {
    runPython(PARSE_XML_PROGRAM, filePath);
    // Names that start with abc_ belong to AppCompat.
    return findCaptures(readText(filePath), /[">]@(\w+\/(?!abc_)[\w.]+)/g)
      .filter(resource => !definedResources.includes(resource))
      .map(resource => `${filePath} references undefined @${resource}.`);
  });
};
