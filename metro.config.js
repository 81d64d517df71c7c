const {readdirSync} = require('node:fs');
const path = require('node:path');
const {getDefaultConfig} = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
const coreDirectory = path.join(__dirname, 'core');

// Inline requires evaluate a module at its first use instead of at launch. They cost a call at
// each use, so core/, whose loops run for every GPS fix, keeps plain imports.
const blockList = Object.fromEntries(
  readdirSync(coreDirectory, {recursive: true}).map(file => [path.join(coreDirectory, file), true]),
);
config.transformer.getTransformOptions = async () => ({
  transform: {experimentalImportSupport: true, inlineRequires: {blockList}},
});

// Build settings are inlined into cached modules, so a release would otherwise keep the previous
// build's server address.
config.cacheVersion = JSON.stringify(
  Object.entries(process.env)
    .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
    .sort(),
);

module.exports = config;
