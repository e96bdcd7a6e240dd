// Metro's dev server calls Promise.withResolvers, which Node 20 lacks.
require('promise.withresolvers/auto');
const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const escapeRegExp = text => text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');

const ignoredDirectories = ['server', 'build', 'screenshots', 'test-results'];

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    blockList: ignoredDirectories.map(
      name =>
        new RegExp(`^${escapeRegExp(path.join(__dirname, name, path.sep))}`),
    ),
  },
});
