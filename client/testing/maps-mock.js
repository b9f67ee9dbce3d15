/**
 * Stands in for react-native-maps: `jest.mock('react-native-maps', () => require('.../testing/maps-mock'))`.
 * The map is a view that keeps its props, so a test fires the native events at it. `camera` records its moves, and
 * `camera.at` is where it points.
 */
const React = require('react');
const { View } = require('react-native');

const point = (at) => void (camera.at = at);
const camera = {
  at: undefined,
  setCamera: jest.fn(point),
  animateCamera: jest.fn(point),
  getCamera: async () => camera.at,
};

function MapView({ ref, ...props }) {
  React.useImperativeHandle(ref, () => camera);
  const ready = React.useRef(props.onMapReady);
  React.useEffect(() => void ready.current?.(), []);
  return <View {...props} />;
}

const Marker = (props) => <View accessible {...props} />;
const Polyline = (props) => <View testID="line" {...props} />;
const Circle = (props) => <View testID="circle" {...props} />;

module.exports = { __esModule: true, default: MapView, Marker, Polyline, Circle, PROVIDER_GOOGLE: 'google', camera };
