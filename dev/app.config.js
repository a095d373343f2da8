const { expo } = require('../app.json');

module.exports = {
  ...expo,
  icon: '../assets/images/icon.png',
  android: { package: expo.android.package },
  plugins: [],
  experiments: { ...expo.experiments, typedRoutes: false },
  web: { output: 'single', favicon: '../assets/images/favicon.png' },
};
