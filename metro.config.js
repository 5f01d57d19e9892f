const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const UNWATCHED_DIRECTORIES = ['build', 'server'];

const toDirectoryPattern = name => {
  const prefix = path.join(__dirname, name, path.sep);
  return new RegExp(`^${prefix.replace(/[^\w/]/g, '\\$&')}`);
};

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  resolver: {
    blockList: [
      defaultConfig.resolver.blockList,
      UNWATCHED_DIRECTORIES.map(toDirectoryPattern),
    ].flat(),
  },
});
