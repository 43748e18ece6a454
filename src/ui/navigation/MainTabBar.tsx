import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Search from 'lucide-react-native/icons/search';
import Settings2 from 'lucide-react-native/icons/settings-2';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';

import { AppText } from '../components/AppText';
import { Touchable } from '../components/Touchable';
import { useIsKeyboardVisible } from '../components/use-is-keyboard-visible';
import { colors } from '../theme/colors';
import { MAX_CONTENT_WIDTH, radii, spacing } from '../theme/metrics';
import { surfaces } from '../theme/surfaces';
import type { MainTabParamList } from './routes';

const TAB_ICONS: Record<keyof MainTabParamList, LucideIcon> = {
  Charts: ChartNoAxesColumn,
  Search,
  Favorites: Star,
  Settings: Settings2,
};

// `tablist` and `tab` map to no trait on iOS, where VoiceOver needs `tabbar` to announce tabs.
const TAB_BAR_ROLE: ViewProps =
  Platform.OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' };

export function MainTabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const isKeyboardVisible = useIsKeyboardVisible();
  if (isKeyboardVisible) {
    return null;
  }

  function selectTab(routeKey: string, routeName: string): void {
    // For the selected tab, this event scrolls its list to the top or pops its stack.
    navigation.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    navigation.navigate(routeName);
  }

  return (
    <View style={[styles.container, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}>
      <View collapsable={false} {...TAB_BAR_ROLE} style={[surfaces.translucent, styles.bar]}>
        {state.routes.map((route, index) => {
          const routeName = route.name as keyof MainTabParamList;
          const Icon = TAB_ICONS[routeName];
          const isSelected = index === state.index;
          const color = isSelected ? 'primary' : 'textSecondary';
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              onPress={() => selectTab(route.key, routeName)}
              style={[styles.tab, isSelected && styles.selectedTab]}
            >
              <Icon size={22} color={colors[color]} />
              <AppText
                variant="tabLabel"
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.3}
              >
                {t(`common.tabs.${routeName}`)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
  },
  bar: { flexDirection: 'row', padding: 6, borderRadius: radii.capsule },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: 6,
    borderRadius: radii.capsule,
  },
  selectedTab: { backgroundColor: colors.primaryContainer },
});
