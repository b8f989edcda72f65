const { AndroidConfig, withAndroidColors, withAndroidColorsNight, withAndroidStyles } = require('expo/config-plugins');

const COLOR_NAME = 'colorAccent';

function assignColor(config, hexColor) {
  config.modResults = AndroidConfig.Colors.assignColorValue(config.modResults, { name: COLOR_NAME, value: hexColor });
  return config;
}

function assignThemeAttribute(config) {
  config.modResults = AndroidConfig.Styles.assignStylesValue(config.modResults, {
    add: true,
    parent: AndroidConfig.Styles.getAppThemeGroup(),
    name: COLOR_NAME,
    value: `@color/${COLOR_NAME}`,
  });
  return config;
}

/** Replaces AppCompat's default teal in the date and time pickers and the text selection handles. */
module.exports = function withAndroidAccentColor(expoConfig, { lightColor, darkColor }) {
  const lightConfig = withAndroidColors(expoConfig, (config) => assignColor(config, lightColor));
  const darkConfig = withAndroidColorsNight(lightConfig, (config) => assignColor(config, darkColor));
  return withAndroidStyles(darkConfig, assignThemeAttribute);
};
