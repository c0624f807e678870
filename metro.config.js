const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const {
  LOTSEAL_FIREBASE_API_KEY,
  LOTSEAL_FIREBASE_PROJECT_ID,
  LOTSEAL_FUNCTIONS_URL,
} = process.env;

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Metro's cache ignores the environment, and would ship the last build's settings.
  cacheVersion: [
    LOTSEAL_FIREBASE_API_KEY,
    LOTSEAL_FIREBASE_PROJECT_ID,
    LOTSEAL_FUNCTIONS_URL,
  ].join(),
});
