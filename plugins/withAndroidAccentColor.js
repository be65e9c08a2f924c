const {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} = require('expo/config-plugins');

const COLOR_NAME = 'colorAccent';

function assignColor(value) {
  return (modConfig) => {
    modConfig.modResults = AndroidConfig.Colors.assignColorValue(modConfig.modResults, {
      name: COLOR_NAME,
      value,
    });
    return modConfig;
  };
}

function assignThemeAttribute(modConfig) {
  modConfig.modResults = AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
    add: true,
    parent: AndroidConfig.Styles.getAppThemeGroup(),
    name: COLOR_NAME,
    value: `@color/${COLOR_NAME}`,
  });
  return modConfig;
}

/** Colours Android's dialog buttons, date and time pickers and text cursor, which AppCompat draws in teal. */
module.exports = function withAndroidAccentColor(config, { light, dark }) {
  const withLightColor = withAndroidColors(config, assignColor(light));
  const withBothColors = withAndroidColorsNight(withLightColor, assignColor(dark));
  return withAndroidStyles(withBothColors, assignThemeAttribute);
};
