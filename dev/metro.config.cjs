const { getDefaultConfig } = require('expo/metro-config');
const { join } = require('node:path');

// dev/ is an Expo project root of its own, so Metro must be told about the directories beside it.
const config = getDefaultConfig(__dirname);
config.watchFolders = ['assets', 'client', 'shared', 'node_modules'].map((name) =>
  join(__dirname, '..', name),
);

module.exports = config;
