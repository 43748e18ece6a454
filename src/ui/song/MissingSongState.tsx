import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCatalogStatus } from '../../catalog/use-catalog-status';
import { EmptyState } from '../components/EmptyState';

/** Replaces a screen whose song a catalog update removed, or a download has not reached. */
export function MissingSongState(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isComplete = useCatalogStatus().availability === 'complete';
  return (
    <EmptyState
      icon={SearchX}
      title={t('catalog.song.missingTitle')}
      message={isComplete ? t('catalog.song.missingMessage') : t('catalog.incomplete')}
      action={{
        label: t('catalog.searchSongs'),
        onPress: () => navigation.navigate('Main', { screen: 'Search' }, { pop: true }),
      }}
    />
  );
}
