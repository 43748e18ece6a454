import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCatalogStatus } from '../../catalog/use-catalog-status';
import { EmptyState } from '../components/EmptyState';
import { useTabAction } from '../navigation/use-tab-action';

/** Replaces a screen whose song a catalog update removed, or a download has not reached. */
export function MissingSongState(): ReactNode {
  const { t } = useTranslation();
  const searchAction = useTabAction('Search');
  const isComplete = useCatalogStatus().availability === 'complete';
  return (
    <EmptyState
      icon={SearchX}
      title={t('catalog.song.missingTitle')}
      message={isComplete ? t('catalog.song.missingMessage') : t('catalog.incomplete')}
      action={searchAction}
    />
  );
}
