const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Makes a production import of any file in these directories fail. dev/ has its own config.
config.resolver.blockList.push(/^(dev|e2e|server|test)([\\/]|$)/);

module.exports = config;
