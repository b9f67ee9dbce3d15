// Babel as jest-expo sets it up. It takes most of a first run. Only a file that reads EXPO_OS comes out differently for
// iOS and for Android, so the second platform finds the others in the cache.
const { createTransformer } = require('babel-jest');

const compilers = {};

function compilerFor(source, { config }) {
  const platform = source.includes('EXPO_OS') ? config.haste.defaultPlatform : 'ios';
  const caller = { name: 'metro', bundler: 'metro', platform };
  return (compilers[platform] ??= createTransformer({ caller }));
}

module.exports = {
  getCacheKey: (source, path, options) =>
    compilerFor(source, options).getCacheKey(source, path, { ...options, configString: '' }),
  process: (source, path, options) => compilerFor(source, options).process(source, path, options),
};
