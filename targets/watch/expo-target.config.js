/** @type {import('@bacons/apple-targets/app.plugin').Config} */
module.exports = {
  type: 'watch',
  name: 'WarmsideWatch',
  displayName: 'Warmside',
  bundleIdentifier: '.watchkitapp',
  // The first version with @Observable.
  deploymentTarget: '10.0',
  icon: '../../assets/icon.png',
  frameworks: ['SwiftUI', 'WatchConnectivity'],
};
