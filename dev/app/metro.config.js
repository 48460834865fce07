const { resolve } = require('node:path');

const config = require('../../metro.base.config')(__dirname);

config.watchFolders = [resolve(__dirname, '../..')];
// Builds, map tiles and test output change often and hold nothing to bundle.
config.resolver.blockList.push(/[\\/](\.data|test-results)[\\/]/);

module.exports = config;
