import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import { colors, type ColorName } from '../theme/colors';
import { useTextScale } from '../theme/TextScaleProvider';
import { getTextStyle, type TextVariant } from '../theme/typography';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

/** The only text component, so that the text size setting applies everywhere. */
export function AppText({
  variant = 'body',
  color = 'textPrimary',
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const variantStyle = getTextStyle(variant, useTextScale());
  const textAlign = isCentered ? 'center' : undefined;
  return (
    <Text
      lineBreakStrategyIOS="hangul-word"
      {...textProps}
      style={[variantStyle, { color: colors[color], textAlign }, style]}
    />
  );
}
