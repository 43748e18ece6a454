import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { AppText } from './AppText';
import type { MenuItem } from './MenuSheet';
import { Touchable } from './Touchable';
import { colors } from '../theme/colors';
import { radii, spacing } from '../theme/metrics';

/** Two wider buttons would move the number off a 320 pt screen. */
const ACTION_WIDTH = 76;

interface CardActionButtonsProps {
  actions: MenuItem[];
  /** The horizontal offset of the card, which is negative while it is swiped left. */
  translation: SharedValue<number>;
  /** While false only the width is reserved, so that a closed row mounts no buttons. */
  isRevealed: boolean;
}

/** The buttons move with the card's trailing edge. The card is translucent, so it cannot hide them. */
export function CardActionButtons({
  actions,
  translation,
  isRevealed,
}: CardActionButtonsProps): ReactNode {
  const width = actions.length * ACTION_WIDTH;
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: width + translation.get() }],
  }));

  return (
    <Animated.View style={[styles.actions, { width }, offsetStyle]}>
      {isRevealed &&
        actions.map(({ icon: Icon, label, isDestructive, onPress }) => {
          const color = isDestructive ? 'onPrimary' : 'textPrimary';
          return (
            <Touchable
              key={label}
              onPress={() => onPress()}
              style={[styles.action, isDestructive && styles.destructiveAction]}
            >
              <Icon size={22} color={colors[color]} />
              <AppText variant="badge" color={color} isCentered maxFontSizeMultiplier={1.1}>
                {label}
              </AppText>
            </Touchable>
          );
        })}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderTopRightRadius: radii.row,
    borderBottomRightRadius: radii.row,
  },
  action: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs / 2,
    backgroundColor: colors.outlineStrong,
  },
  destructiveAction: { backgroundColor: colors.error },
});
