import path from 'node:path';
import { parse } from '@bacons/xcode/json';
import {
  PBXPROJ_PATH,
  findCaptures,
  hasFile,
  listFiles,
  readJson,
  readText,
} from './projectFiles.mjs';

export const SOURCE_PATTERN = /\.(swift|mm?)$/;
export const RESOURCE_PATTERN = /\.(ttf|xcassets|xcprivacy|storyboard)$/;

const OBJECT_ID_PATTERN = /"([0-9A-Z]{24})"/g;

const readProject = () => parse(readText(PBXPROJ_PATH));

/** Maps the id of each file under `itemId` to its path from the project root. */
const collectFilePaths = (objects, itemId, parentDirectory) => {
  const item = objects[itemId];
  if (!['<group>', 'SOURCE_ROOT'].includes(item?.sourceTree)) {
    return [];
  }
  const baseDirectory = item.sourceTree === '<group>' ? parentDirectory : 'ios';
  const itemPath = path.posix.join(baseDirectory, item.path ?? '');
  return item.children
    ? item.children.flatMap(id => collectFilePaths(objects, id, itemPath))
    : [[itemId, itemPath]];
};

const getFilePathsById = ({ objects, rootObject }) =>
  new Map(collectFilePaths(objects, objects[rootObject].mainGroup, 'ios'));

/** Lists the files that any target has in a build phase of type `phaseType`. */
const listBuildPhaseFiles = phaseType => {
  const project = readProject();
  const { objects, rootObject } = project;
  const filePathsById = getFilePathsById(project);
  return objects[rootObject].targets
    .flatMap(id => objects[id].buildPhases)
    .filter(id => objects[id]?.isa === phaseType)
    .flatMap(id => objects[id].files)
    .map(id => filePathsById.get(objects[id]?.fileRef));
};

export const checkXcodeReferences = () => {
  const project = readProject();
  const referencedIds = [
    ...findCaptures(JSON.stringify(project), OBJECT_ID_PATTERN),
    ...listFiles('ios', /\.xcscheme$/).flatMap(schemePath =>
      findCaptures(readText(schemePath), OBJECT_ID_PATTERN),
    ),
  ];
  const missingPaths = [...getFilePathsById(project).values()].filter(
    filePath => !filePath.startsWith('ios/Pods/') && !hasFile(filePath),
  );
  return [
    ...referencedIds
      .filter(id => !project.objects[id])
      .map(id => `Object ${id} is referenced but not defined.`),
    ...missingPaths.map(filePath => `${filePath} is referenced but missing.`),
  ];
};

export const checkXcodeMembership = () => {
  const memberPaths = [
    ...listBuildPhaseFiles('PBXSourcesBuildPhase'),
    ...listBuildPhaseFiles('PBXResourcesBuildPhase'),
  ];
  return [
    ...listFiles('ios', SOURCE_PATTERN),
    ...listFiles('ios', RESOURCE_PATTERN),
    ...listFiles('assets/fonts', RESOURCE_PATTERN),
  ]
    .filter(filePath => !memberPaths.includes(filePath))
    .map(filePath => `${filePath} belongs to no Xcode target.`);
};

export const checkXcodeVersion = () => {
  const { version } = readJson('app.json');
  return Object.values(readProject().objects)
    .map(object => object.buildSettings?.MARKETING_VERSION)
    .filter(value => value !== undefined && String(value) !== version)
    .map(value => `MARKETING_VERSION is ${value}; app.json has ${version}.`);
};
