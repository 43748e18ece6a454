import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFavorites } from '../../favorites/FavoritesProvider';
import { Notice } from '../components/Notice';
import { ROW_GAP } from '../theme/metrics';

/** Reports that invalid stored favorites were moved to recovery keys, until the user closes it. */
export function RecoveryNotice(): ReactNode {
  const { t } = useTranslation();
  const hasRecoveryNotice = useFavorites(state => state.hasRecoveryNotice);
  const dismissRecoveryNotice = useFavorites(state => state.dismissRecoveryNotice);
  if (!hasRecoveryNotice) {
    return null;
  }
  return (
    <Notice
      variant="strip"
      icon={TriangleAlert}
      message={t('favorites.recoveryTitle')}
      detail={t('favorites.recoveryMessage')}
      action={{ label: t('common.close'), onPress: dismissRecoveryNotice }}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: ROW_GAP },
});
