const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

// A debug build is excluded because the development launcher selects its bundle later. An iPad has no watch, and
// React Native follows the resizing only of a window that exists when the host starts.
// `devMenuConfiguration` is nonnull, and `RCTDevMenuConfiguration.default()` is nil in a release build.
const START_HOST = `#if !DEBUG
    if UIDevice.current.userInterfaceIdiom == .phone {
      factory.rootViewFactory.initializeReactHost(
        launchOptions: launchOptions,
        bundleConfiguration: factory.bundleConfiguration,
        devMenuConfiguration: RCTDevMenuConfiguration())
    }
#endif`;

/**
 * Starts JavaScript in `didFinishLaunching`. Expo starts it when a scene connects, but a watch request launches the
 * app without one. A scene that connects later reuses the running host.
 */
module.exports = function withReactHostAtLaunch(config) {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: START_HOST,
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions:/,
      offset: 0,
      tag: 'react-host-at-launch',
      comment: '//',
    }).contents;
    return modConfig;
  });
};
