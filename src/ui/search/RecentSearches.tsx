import History from 'lucide-react-native/icons/rotate-ccw-clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSettings } from '../../settings/SettingsProvider';
import { AppText } from '../components/AppText';
import { SectionLabel } from '../components/SectionLabel';
import { TextButton } from '../components/TextButton';
import { Touchable } from '../components/Touchable';
import { colors } from '../theme/colors';
import { radii, spacing } from '../theme/metrics';
import { surfaces } from '../theme/surfaces';

export function RecentSearches({ onSelect }: { onSelect: (query: string) => void }): ReactNode {
  const { t } = useTranslation();
  const recentSearches = useSettings(settings => settings.recentSearches);
  const updateSettings = useSettings(settings => settings.updateSettings);
  if (recentSearches.length === 0) {
    return null;
  }

  return (
    <View style={styles.section}>
      <SectionLabel text={t('search.recentSearches')}>
        <TextButton
          label={t('search.clearRecent')}
          onPress={() => updateSettings({ recentSearches: [] })}
        />
      </SectionLabel>
      <View style={styles.chips}>
        {recentSearches.map(query => (
          <Touchable
            key={query}
            testID="recent-search"
            onPress={() => onSelect(query)}
            style={[surfaces.translucent, styles.chip]}
          >
            <History size={16} color={colors.textSecondary} />
            <AppText variant="bodyStrong" numberOfLines={1} style={styles.chipText}>
              {query}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The Clear button makes this label taller than the others; the margin aligns their text.
  section: { marginTop: -6, marginBottom: spacing.xl },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radii.capsule,
  },
  chipText: { flexShrink: 1 },
});
