module.exports = {
  dependencies: {
    // It provides Android's foreground service. iOS uses background URL sessions.
    'react-native-notify-kit': { platforms: { ios: null } },
  },
};
