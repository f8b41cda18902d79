import { Platform } from 'react-native';
import { BROWSER_TEXT_SCALE } from './browserTextScale';

// A browser would fall back to a serif face for signs that these fonts lack, such as ₪.
const family = (name: string): string => (Platform.OS === 'web' ? `${name}, system-ui, sans-serif` : name);

export const FONTS = {
  display: family('MuseoModerno_700Bold'),
  medium: family('PlusJakartaSans_500Medium'),
  bold: family('PlusJakartaSans_700Bold'),
};

export interface TypeStyle {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
}

const style = (fontFamily: string, size: number, line: number): TypeStyle => ({
  fontFamily,
  fontSize: size * BROWSER_TEXT_SCALE,
  lineHeight: line * BROWSER_TEXT_SCALE,
});

export const TYPE = {
  hero: style(FONTS.display, 38, 48),
  headline: style(FONTS.display, 30, 37),
  title: style(FONTS.display, 24, 32),
  large: style(FONTS.display, 22, 30),
  figure: style(FONTS.display, 18, 24),
  amount: style(FONTS.display, 16, 22),
  heading: style(FONTS.bold, 15, 20),
  input: style(FONTS.medium, 15, 21),
  strong: style(FONTS.bold, 14, 20),
  body: style(FONTS.medium, 14, 20),
  badge: style(FONTS.bold, 12, 17),
  small: style(FONTS.medium, 12, 17),
  // These two keep their size, because they stand in a fixed grid.
  axis: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 16 },
  tab: { fontFamily: FONTS.medium, fontSize: 11, lineHeight: 15 },
} satisfies Record<string, TypeStyle>;

export type TypeName = keyof typeof TYPE;
