module.exports = {
  // Extends React Native's preset with the constants that expo-image reads and the worklets plugin.
  presets: ['babel-preset-expo'],
};
