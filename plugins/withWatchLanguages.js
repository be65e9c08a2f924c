const { withXcodeProject } = require('expo/config-plugins');

/** Lists `languages` as the Xcode project's localizations, which the watch target's string catalog needs. */
module.exports = function withWatchLanguages(config, { languages }) {
  return withXcodeProject(config, (projectConfig) => {
    languages.forEach((language) => projectConfig.modResults.addKnownRegion(language));
    return projectConfig;
  });
};
