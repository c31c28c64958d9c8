import type { TextStyle } from 'react-native';

export const fonts = {
  child: 'Fredoka_600SemiBold',
  regular: 'Nunito_600SemiBold',
  bold: 'Nunito_800ExtraBold',
} as const;

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 26, lineHeight: 34 },
  title: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 27 },
  strong: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
} as const satisfies Record<string, TextStyle>;

/** The largest system text scale that parent screens follow. */
export const MAX_FONT_SCALE = 2;
