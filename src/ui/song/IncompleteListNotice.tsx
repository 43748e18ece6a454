import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Notice } from '../components/Notice';
import { SCREEN_MARGIN, spacing } from '../theme/metrics';

/** The strip above a list that was built from part of the catalog. */
export function IncompleteListNotice(): ReactNode {
  const { t } = useTranslation();
  return (
    <Notice
      variant="strip"
      icon={CloudDownload}
      message={t('catalog.incomplete')}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: spacing.md, marginHorizontal: SCREEN_MARGIN },
});
