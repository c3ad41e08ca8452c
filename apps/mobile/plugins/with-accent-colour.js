const {
  AndroidConfig: { Colors, Styles },
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  withPlugins,
} = require("expo/config-plugins");

const name = "colorAccent";

const setColour = (value) => (mod) => {
  mod.modResults = Colors.assignColorValue(mod.modResults, { name, value });
  return mod;
};

function setTheme(mod) {
  const item = { add: true, parent: Styles.getAppThemeGroup(), name, value: `@color/${name}` };
  mod.modResults = Styles.assignStylesValue(mod.modResults, item);
  return mod;
}

/** Colours Android's dialogs, date picker and text cursor, which are teal unless told otherwise. */
module.exports = (config, { light, dark }) =>
  withPlugins(config, [
    [withAndroidColors, setColour(light)],
    [withAndroidColorsNight, setColour(dark)],
    [withAndroidStyles, setTheme],
  ]);
