import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { ColorName } from '../theme/colors';
import { MAX_CONTENT_WIDTH } from '../theme/metrics';
import { useTextScale } from '../theme/TextScaleProvider';
import { getFontSize, getTextStyle } from '../theme/typography';
import { AppText } from './AppText';

/** The advance of a tabular digit of Pretendard ExtraBold, rounded up, in units of the font size. */
const DIGIT_WIDTH_EM = 0.68;
/** The margins and paddings on both sides of a card's content in a sheet, the narrowest container. */
const CONTAINER_INSET = 76;
const SIZES = {
  small: { variant: 'number', maxFontScale: 2 },
  medium: { variant: 'numberMedium', maxFontScale: 1.3 },
  large: { variant: 'numberLarge', maxFontScale: 1 },
  huge: { variant: 'numberHuge', maxFontScale: 1 },
} as const;

interface MachineNumberProps {
  number: string;
  size?: keyof typeof SIZES;
  color?: ColorName;
}

/** Never wraps or truncates: the text beside it wraps, and a number wider than a card gets smaller. */
export function MachineNumber({
  number,
  size = 'small',
  color = 'primary',
}: MachineNumberProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const { variant, maxFontScale } = SIZES[size];
  const digitWidth = DIGIT_WIDTH_EM * getFontSize(variant) * Math.min(fontScale, maxFontScale);
  const maxWidth = Math.min(width, MAX_CONTENT_WIDTH) - CONTAINER_INSET;
  const textScale = Math.min(useTextScale(), maxWidth / (number.length * digitWidth));
  return (
    <AppText
      testID="machine-number"
      color={color}
      maxFontSizeMultiplier={maxFontScale}
      style={[getTextStyle(variant, textScale), styles.number]}
    >
      {number}
    </AppText>
  );
}

const styles = StyleSheet.create({
  number: { flexShrink: 0 },
});
