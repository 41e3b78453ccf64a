import { StyleSheet, useColorScheme, type TextStyle, type ViewStyle } from 'react-native';
import { dark, light, type Colors } from './colors';

export function useColors(): Colors {
  return useColorScheme() === 'dark' ? dark : light;
}

/** A style sheet in both palettes, as a hook that gives the current one. */
export function themedStyles<const Styles extends Record<string, ViewStyle | TextStyle>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const [lightSheet, darkSheet] = [StyleSheet.create(build(light)), StyleSheet.create(build(dark))];
  return function useStyles() {
    return (useColors() === dark ? darkSheet : lightSheet) as Styles;
  };
}
