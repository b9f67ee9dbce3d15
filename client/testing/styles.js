const { StyleSheet } = require('nativewind');
const { setupAllComponents } = require('react-native-css-interop/test');
const styles = require('../build/phone-styles.json');

setupAllComponents();
beforeEach(() => StyleSheet.registerCompiled(styles));

// When a mounted view gains a shadow, a transform or a pressed look from a class, NativeWind's warning writes out all
// that its props lead to, until a development build runs out of memory. Here it fails the test instead.
const { stringify } = JSON;
JSON.stringify = (value, replacer, indent) => {
  if (replacer && new Error().stack.includes('printUpgradeWarning'))
    throw new Error(`A phone would remount the view that became "${value.className}"`);
  return stringify(value, replacer, indent);
};
