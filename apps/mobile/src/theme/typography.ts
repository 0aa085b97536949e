import { Platform, type TextStyle } from 'react-native';

// Each weight is a family of its own: Android drops a custom font that is given a fontWeight.
function family(name: string): string {
  return Platform.OS === 'web' ? `${name}, system-ui, sans-serif` : name;
}

export const fonts = {
  regular: family('Figtree500'),
  bold: family('Figtree700'),
  heavy: family('Figtree800'),
};

const figures: TextStyle = { fontVariant: ['tabular-nums'] };

export const typography = {
  display: { ...figures, fontFamily: fonts.heavy, fontSize: 40, lineHeight: 46 },
  readout: { ...figures, fontFamily: fonts.heavy, fontSize: 32, lineHeight: 38 },
  title: { fontFamily: fonts.heavy, fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26 },
  figure: { ...figures, fontFamily: fonts.bold, fontSize: 17, lineHeight: 22 },
  strong: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  label: { ...figures, fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  labelStrong: { ...figures, fontFamily: fonts.bold, fontSize: 13, lineHeight: 18 },
  caption: { ...figures, fontFamily: fonts.regular, fontSize: 11, lineHeight: 15 },
  overline: {
    fontFamily: fonts.bold,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
