import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../components/Notice';

/** The strip above a list that was built from part of the catalog. */
export function IncompleteListNotice(): ReactNode {
  const { t } = useTranslation();
  return <Notice variant="banner" icon={CloudDownload} message={t('catalog.incomplete')} />;
}
