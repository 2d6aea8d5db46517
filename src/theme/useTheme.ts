import {StyleSheet, useColorScheme} from 'react-native';

import {type Colors, darkChartColors, darkColors, lightChartColors, lightColors} from './colors';

export interface Theme {
  isDark: boolean;
  colors: Colors;
  getChartColor: (seriesIndex: number) => string;
}

function createTheme(isDark: boolean, colors: Colors, chartColors: string[]): Theme {
  return {
    isDark,
    colors,
    getChartColor: seriesIndex => chartColors[seriesIndex % chartColors.length] ?? colors.primary,
  };
}

const lightTheme = createTheme(false, lightColors, lightChartColors);
const darkTheme = createTheme(true, darkColors, darkChartColors);

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}

/** Returns a hook that gives the style sheet of the current theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(createStyles(lightColors));
  const darkStyles = StyleSheet.create(createStyles(darkColors));
  return function useStyles(): Styles {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
