/**
 * Stands in for react-native-maps: `jest.mock('react-native-maps', () => require('.../testing/maps-mock'))`.
 * The map is a view that keeps its props, so a test fires the native events at it, and `camera` records its moves.
 */
const React = require('react');
const { View } = require('react-native');

const camera = { animateToRegion: jest.fn(), animateCamera: jest.fn(), getCamera: async () => ({ zoom: 9 }) };

function MapView({ ref, ...props }) {
  React.useImperativeHandle(ref, () => camera);
  const ready = React.useRef(props.onMapReady);
  React.useEffect(() => void ready.current?.(), []);
  return <View {...props} />;
}

function Marker(props) {
  return <View accessible {...props} />;
}

module.exports = { __esModule: true, default: MapView, Marker, PROVIDER_GOOGLE: 'google', camera };
