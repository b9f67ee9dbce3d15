// React Native's test double of a view has no layout. Here a view is where its own style puts it.
const { StyleSheet, View } = require('react-native');

View.prototype.getBoundingClientRect = function getBoundingClientRect() {
  const { left = 0, top = 0, width = 0, height = 0 } = StyleSheet.flatten(this.props.style) ?? {};
  return { left, top, right: left + width, bottom: top + height };
};
