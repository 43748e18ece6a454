import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../components/AppText';
import { colors } from '../theme/colors';

export function AdBadge(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.badge}>
      <AppText variant="tabLabel" color="textSecondary">
        {t('ads.badge')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: 6,
    borderWidth: 1,
    borderColor: colors.outlineStrong,
  },
});
