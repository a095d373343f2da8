module.exports = (api) => {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    // Rewrites Paper imports so that a release bundles only the components in use.
    env: { production: { plugins: ['react-native-paper/babel'] } },
  };
};
