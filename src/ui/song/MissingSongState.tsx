import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../components/EmptyState';

/** Replaces a screen whose song a catalog update removed. */
export function MissingSongState(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={SearchX}
      title={t('catalog.song.missingTitle')}
      message={t('catalog.song.missingMessage')}
      action={{
        label: t('catalog.searchSongs'),
        onPress: () => navigation.navigate('Main', { screen: 'Search' }, { pop: true }),
      }}
    />
  );
}
