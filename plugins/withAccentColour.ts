import {
  AndroidConfig,
  type ConfigPlugin,
  type Mod,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} from 'expo/config-plugins';

const COLOUR_NAME = 'colorAccent';

function createColourMod(value: string): Mod<AndroidConfig.Resources.ResourceXML> {
  return (modConfig) => ({
    ...modConfig,
    modResults: AndroidConfig.Colors.assignColorValue(modConfig.modResults, {
      name: COLOUR_NAME,
      value,
    }),
  });
}

/** Replaces AppCompat's default teal in Android's date and time pickers and text cursors. */
const withAccentColour: ConfigPlugin<{ light: string; dark: string }> = (
  config,
  { light, dark },
) => {
  config = withAndroidColors(config, createColourMod(light));
  config = withAndroidColorsNight(config, createColourMod(dark));
  return withAndroidStyles(config, (modConfig) => ({
    ...modConfig,
    modResults: AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: COLOUR_NAME,
      value: `@color/${COLOUR_NAME}`,
    }),
  }));
};

export default withAccentColour;
