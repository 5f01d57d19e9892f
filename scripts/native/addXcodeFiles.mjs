// Adds files to an Xcode target, in groups that mirror their directories.
// Usage: node scripts/native/addXcodeFiles.mjs TARGET FILE...
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { XcodeProject } from '@bacons/xcode';
import { build } from '@bacons/xcode/json';
import { PBXPROJ_PATH, hasFile, resolvePath } from './projectFiles.mjs';
import { RESOURCE_PATTERN, SOURCE_PATTERN } from './xcodeProject.mjs';

const findOrCreateGroup = (parentGroup, name) =>
  parentGroup.getChildGroups().find(group => group.getDisplayName() === name) ??
  parentGroup.createGroup({ name, sourceTree: '<group>' });

const findOrCreateReference = (mainGroup, filePath) => {
  const referencePath = path.relative(
    resolvePath('ios'),
    resolvePath(filePath),
  );
  const group = path
    .dirname(referencePath)
    .split('/')
    .filter(name => !name.startsWith('.'))
    .reduce(findOrCreateGroup, mainGroup);
  return (
    group.props.children.find(child => child.props.path === referencePath) ??
    group.createFile({
      name: path.basename(referencePath),
      path: referencePath,
      sourceTree: '<group>',
    })
  );
};

const addFiles = (targetName, filePaths) => {
  const project = XcodeProject.open(resolvePath(PBXPROJ_PATH));
  const { mainGroup, targets } = project.rootObject.props;
  const target = targets.find(({ props }) => props.name === targetName);
  if (!target) {
    throw new Error(`TARGET "${targetName}" is not in ${PBXPROJ_PATH}.`);
  }
  for (const filePath of filePaths) {
    if (!hasFile(filePath)) {
      throw new Error(`FILE "${filePath}" does not exist.`);
    }
    const fileRef = findOrCreateReference(mainGroup, filePath);
    if (SOURCE_PATTERN.test(filePath)) {
      target.getSourcesBuildPhase().ensureFile({ fileRef });
    } else if (RESOURCE_PATTERN.test(filePath)) {
      target.getResourcesBuildPhase().ensureFile({ fileRef });
    }
  }
  writeFileSync(resolvePath(PBXPROJ_PATH), build(project.toJSON()));
};

try {
  addFiles(process.argv[2], process.argv.slice(3));
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
