import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Notice } from '../components/Notice';
import { spacing } from '../theme/metrics';

export function RemovedSongNotice(): ReactNode {
  const { t } = useTranslation();
  return (
    <Notice
      variant="strip"
      icon={TriangleAlert}
      message={t('favorites.notInCatalog')}
      detail={t('favorites.notInCatalogDetail')}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: spacing.md },
});
