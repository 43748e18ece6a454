import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFavorites } from '../../favorites/FavoritesProvider';
import { Notice } from '../components/Notice';
import { ROW_GAP } from '../theme/metrics';

/** Reports that some stored records were damaged, until the user closes it. */
export function DamageNotice(): ReactNode {
  const { t } = useTranslation();
  const hasDamageNotice = useFavorites(state => state.hasDamageNotice);
  const dismissDamageNotice = useFavorites(state => state.dismissDamageNotice);
  if (!hasDamageNotice) {
    return null;
  }
  return (
    <Notice
      variant="strip"
      icon={TriangleAlert}
      message={t('favorites.damageTitle')}
      detail={t('favorites.damageMessage')}
      action={{ label: t('common.close'), onPress: dismissDamageNotice }}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: ROW_GAP },
});
