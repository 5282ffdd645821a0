module.exports = {
  dependencies: {
    // Used only to exclude files from iCloud backup. On Android it would add network and storage permissions.
    "react-native-blob-util": { platforms: { android: null } },
  },
};
