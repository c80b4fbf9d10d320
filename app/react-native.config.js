// Linked unused, these would add permissions and start-up code. Take a name off when the app imports it.
const NOT_IMPORTED = [
  '@bugsnag/react-native',
  '@notifee/react-native',
  '@react-native-community/netinfo',
  'react-native-blob-util',
  'react-native-incall-manager',
  'react-native-webrtc',
];

module.exports = {
  dependencies: Object.fromEntries(
    NOT_IMPORTED.map(name => [name, { platforms: { android: null, ios: null } }]),
  ),
};
