module.exports = function configureBabel(api) {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    // Rewrites imports so that release bundles hold only the Paper components in use.
    env: { production: { plugins: ['react-native-paper/babel'] } },
  };
};
