// Compiles the classes for a phone as Metro does, so that the tests draw with the styles that a phone gets.
const { execFileSync } = require('node:child_process');
const { mkdirSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const { cssToReactNativeRuntime } = require('react-native-css-interop/css-to-rn');

const CLIENT = join(__dirname, '..');

module.exports = function compileStyles() {
  const css = execFileSync(process.execPath, [require.resolve('tailwindcss/lib/cli'), '--input', 'global.css'], {
    cwd: CLIENT,
    env: { ...process.env, NATIVEWIND_OS: 'android' },
    stdio: 'pipe',
  });
  const styles = cssToReactNativeRuntime(css, { inlineRem: 16, ignorePropertyWarningRegex: ['^--tw-'] });
  mkdirSync(join(CLIENT, 'build'), { recursive: true });
  writeFileSync(join(CLIENT, 'build/phone-styles.json'), JSON.stringify(styles));
};
