const { expo } = require('../app.json');

module.exports = {
  ...expo,
  icon: '../assets/images/icon.png',
  android: { package: expo.android.package },
  plugins: [],
  extra: { router: { sitemap: false } },
  experiments: { ...expo.experiments, typedRoutes: false },
  web: { output: 'single', favicon: require.resolve('../assets/images/favicon.png') },
};
