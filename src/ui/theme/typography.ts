import type { TextStyle } from 'react-native';

import type { TextScale } from '../../settings/settings';

// Each weight is its own family: Android selects only two weights of one asset font family.
export const fontFamilies = {
  medium: 'Pretendard-Medium',
  bold: 'Pretendard-Bold',
  extraBold: 'Pretendard-ExtraBold',
} as const;

export const TEXT_SCALE_MULTIPLIERS: Record<TextScale, number> = { S: 0.9, M: 1, L: 1.3 };

const numeric: TextStyle = { fontFamily: fontFamilies.extraBold, fontVariant: ['tabular-nums'] };

const textVariants = {
  numberHuge: { ...numeric, fontSize: 76, lineHeight: 84, letterSpacing: -1 },
  numberLarge: { ...numeric, fontSize: 56, lineHeight: 64, letterSpacing: -0.5 },
  display: {
    fontFamily: fontFamilies.extraBold,
    fontSize: 28,
    lineHeight: 35,
    letterSpacing: -0.5,
  },
  heading: {
    fontFamily: fontFamilies.extraBold,
    fontSize: 22,
    lineHeight: 28,
    letterSpacing: -0.3,
  },
  numberMedium: { ...numeric, fontSize: 28, lineHeight: 35 },
  number: { ...numeric, fontSize: 20, lineHeight: 26 },
  title: { fontFamily: fontFamilies.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fontFamilies.medium, fontSize: 15, lineHeight: 22 },
  input: { fontFamily: fontFamilies.medium, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fontFamilies.bold, fontSize: 15, lineHeight: 20 },
  button: { fontFamily: fontFamilies.bold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.medium, fontSize: 13, lineHeight: 18 },
  label: {
    fontFamily: fontFamilies.extraBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  badge: { fontFamily: fontFamilies.bold, fontSize: 12, lineHeight: 18 },
  tabLabel: { fontFamily: fontFamilies.bold, fontSize: 11, lineHeight: 14 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;

export function getFontSize(variant: TextVariant): number {
  return textVariants[variant].fontSize;
}

export function getTextStyle(variant: TextVariant, multiplier: number): TextStyle {
  const style = textVariants[variant];
  return {
    ...style,
    fontSize: style.fontSize * multiplier,
    lineHeight: Math.round(style.lineHeight * multiplier),
    includeFontPadding: false,
  };
}
