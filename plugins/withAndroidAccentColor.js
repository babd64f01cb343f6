const {
  AndroidConfig: { Colors, Styles },
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  withPlugins,
} = require('expo/config-plugins');

const COLOR_NAME = 'colorAccent';

function createColorAction(value) {
  return (config) => {
    config.modResults = Colors.assignColorValue(config.modResults, { name: COLOR_NAME, value });
    return config;
  };
}

function linkColor(config) {
  config.modResults = Styles.assignStylesValue(config.modResults, {
    add: true,
    parent: Styles.getAppThemeGroup(),
    name: COLOR_NAME,
    value: `@color/${COLOR_NAME}`,
  });
  return config;
}

/** Colours the date picker and the text selection, which AppCompat otherwise draws in teal. */
module.exports = function withAndroidAccentColor(config, { light, dark }) {
  return withPlugins(config, [
    [withAndroidColors, createColorAction(light)],
    [withAndroidColorsNight, createColorAction(dark)],
    [withAndroidStyles, linkColor],
  ]);
};
