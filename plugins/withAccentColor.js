const {
  AndroidConfig: { Colors, Styles },
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} = require('expo/config-plugins');

const COLOR_NAME = 'colorAccent';

const assignColor = (value) => (colorsConfig) => ({
  ...colorsConfig,
  modResults: Colors.assignColorValue(colorsConfig.modResults, { name: COLOR_NAME, value }),
});

const assignThemeAttribute = (stylesConfig) => ({
  ...stylesConfig,
  modResults: Styles.assignStylesValue(stylesConfig.modResults, {
    add: true,
    parent: Styles.getAppThemeGroup(),
    name: COLOR_NAME,
    value: `@color/${COLOR_NAME}`,
  }),
});

/** Colours Android's date picker, caret and selection handles, which default to teal. */
module.exports = function withAccentColor(config, { light, dark }) {
  const lightConfig = withAndroidColors(config, assignColor(light));
  const darkConfig = withAndroidColorsNight(lightConfig, assignColor(dark));
  return withAndroidStyles(darkConfig, assignThemeAttribute);
};
