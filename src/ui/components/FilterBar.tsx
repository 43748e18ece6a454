import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN, spacing } from '../theme/metrics';
import { QueryField } from './QueryField';
import { useDebouncedQuery } from './use-debounced-query';
import { useIsKeyboardVisible } from './use-is-keyboard-visible';

interface FilterBarProps {
  /** The placeholder and accessibility label. It defaults to "Filter songs". */
  label?: string;
  initialText?: string;
  /** Receives the trimmed text once typing stops. */
  onChangeQuery: (query: string) => void;
  onFocus?: () => void;
  /** A control after the field. */
  children?: ReactNode;
}

/** The field under a list that narrows it. It must be the last child of its `Screen`. */
export function FilterBar({
  label,
  initialText,
  onChangeQuery,
  onFocus,
  children,
}: FilterBarProps): ReactNode {
  const { t } = useTranslation();
  const { changeText, applyText } = useDebouncedQuery(onChangeQuery);
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const isAtWindowBottom = !useIsKeyboardVisible() && !isAboveTabBar;
  const marginBottom = isAtWindowBottom ? Math.max(insets.bottom, spacing.lg) : spacing.sm;
  const fieldLabel = label ?? t('search.filterLabel');

  return (
    <View style={[styles.bar, { marginBottom }]}>
      <QueryField
        label={fieldLabel}
        placeholder={fieldLabel}
        initialText={initialText}
        onChangeText={changeText}
        onSubmit={applyText}
        onFocus={onFocus}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: SCREEN_MARGIN,
  },
});
