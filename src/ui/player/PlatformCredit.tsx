import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useVideoPlatform } from '../../videos/video-platform';
import { AppText } from '../components/AppText';
import { TextButton } from '../components/TextButton';
import { useOpenLink } from '../components/use-open-link';
import { spacing } from '../theme/metrics';

/** The name and the terms of the video platform, which its terms require beside its videos. */
export function PlatformCredit(): ReactNode {
  const { t } = useTranslation();
  const platform = useVideoPlatform();
  const openLink = useOpenLink();
  if (!platform) {
    return null;
  }
  const { name, termsUrl } = platform;
  return (
    <View style={styles.row}>
      <AppText variant="caption" color="textSecondary" isCentered>
        {t('videos.credit', { name })}
      </AppText>
      {termsUrl && <TextButton label={t('videos.terms')} onPress={() => openLink(termsUrl)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
});
