import { DefaultTheme, type Theme } from '@react-navigation/native';
import type { MD3Theme } from 'react-native-paper';
// Taking these from the package root would pull in the whole of Paper.
import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper/lib/module/styles/themes';
import type { Palette } from './palette';
import { FONTS } from './type';

export function paperTheme(palette: Palette): MD3Theme {
  const base = palette.isDark ? MD3DarkTheme : MD3LightTheme;
  const fonts = Object.entries(base.fonts).map(([name, font]) => [
    name,
    { ...font, fontFamily: FONTS.medium, fontWeight: 'normal', letterSpacing: 0 },
  ]);
  return {
    ...base,
    fonts: Object.fromEntries(fonts) as MD3Theme['fonts'],
    colors: {
      ...base.colors,
      primary: palette.green,
      background: palette.page,
      surface: palette.card,
      surfaceVariant: palette.card,
      onSurface: palette.text,
      onSurfaceVariant: palette.grey,
      error: palette.red,
    },
  };
}

export function navigationTheme(palette: Palette): Theme {
  const { green: primary, page: background, card, text, inset: border, red: notification } = palette;
  return {
    ...DefaultTheme,
    dark: palette.isDark,
    colors: { primary, background, card, text, border, notification },
  };
}
