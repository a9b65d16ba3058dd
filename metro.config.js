const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// fiber requires three while the app imports it. Resolving both as imports bundles one copy.
config.resolver.resolveRequest = (context, moduleName, platform) =>
  context.resolveRequest(moduleName === 'three' ? { ...context, isESMImport: true } : context, moduleName, platform);

// The server directory holds uploaded files and a second node_modules, neither of which Metro should watch.
const serverDirectory = path.join(__dirname, 'server', path.sep);
config.resolver.blockList = [
  config.resolver.blockList,
  new RegExp(`^${serverDirectory.replace(/\W/g, '\\$&')}`),
].flat();

// The API address is inlined when a file is transformed, so cached output is valid only for the same address.
config.cacheVersion = process.env.EXPO_PUBLIC_API_URL ?? '';

module.exports = config;
