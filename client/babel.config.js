module.exports = {
  presets: ['babel-preset-expo'],
  // Leaves out the parts of Paper that the app does not use, its icon font among them.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
