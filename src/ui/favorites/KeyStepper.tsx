import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_KEY_OFFSET } from '../../favorites/collection';
import { AppText } from '../components/AppText';
import { IconButton } from '../components/IconButton';
import { colors } from '../theme/colors';
import { radii, spacing } from '../theme/metrics';
import { formatKeyOffset } from './format-text';

const KEY_OFFSETS = Array.from(
  { length: 2 * MAX_KEY_OFFSET + 1 },
  (_, index) => index - MAX_KEY_OFFSET,
);

interface KeyStepperProps {
  keyOffset: number;
  onShift: (semitoneCount: number) => void;
}

export function KeyStepper({ keyOffset, onShift }: KeyStepperProps): ReactNode {
  const { t } = useTranslation();

  function renderButton(semitoneCount: 1 | -1): ReactNode {
    const isDisabled = Math.abs(keyOffset + semitoneCount) > MAX_KEY_OFFSET;
    return (
      <IconButton
        icon={semitoneCount > 0 ? Plus : Minus}
        label={semitoneCount > 0 ? t('favorites.raiseKey') : t('favorites.lowerKey')}
        disabled={isDisabled}
        onPress={() => onShift(semitoneCount)}
        style={[styles.button, isDisabled && styles.disabledButton]}
      />
    );
  }

  return (
    <View style={styles.stepper}>
      {renderButton(-1)}
      <View style={styles.value}>
        <AppText
          accessibilityLiveRegion="polite"
          variant="title"
          color={keyOffset === 0 ? 'textPrimary' : 'primary'}
          isCentered
        >
          {formatKeyOffset(t, keyOffset)}
        </AppText>
        <View aria-hidden style={styles.scale}>
          {KEY_OFFSETS.map(offset => {
            const isInRange = offset >= Math.min(keyOffset, 0) && offset <= Math.max(keyOffset, 0);
            return (
              <View
                key={offset}
                style={[
                  styles.tick,
                  isInRange && styles.tickInRange,
                  offset === keyOffset && styles.selectedTick,
                ]}
              />
            );
          })}
        </View>
      </View>
      {renderButton(1)}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  button: { width: 48, height: 48, borderRadius: radii.capsule, backgroundColor: colors.outline },
  disabledButton: { opacity: 0.35 },
  value: { flex: 1, alignItems: 'center', gap: spacing.xs },
  scale: {
    width: '100%',
    maxWidth: 160,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  tick: { width: 3, height: 8, borderRadius: radii.capsule, backgroundColor: colors.outlineStrong },
  tickInRange: { backgroundColor: colors.primaryOutline },
  selectedTick: { height: 16, backgroundColor: colors.primary },
});
