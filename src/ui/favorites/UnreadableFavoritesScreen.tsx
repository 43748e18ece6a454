import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFavorites } from '../../favorites/FavoritesProvider';
import { CapsuleHeader } from '../components/CapsuleHeader';
import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/Screen';

export function UnreadableFavoritesScreen(): ReactNode {
  const { t } = useTranslation();
  const loadFavorites = useFavorites(state => state.loadFavorites);
  return (
    <Screen>
      <CapsuleHeader title={t('common.tabs.Favorites')} />
      <EmptyState
        icon={CircleAlert}
        title={t('favorites.unreadableTitle')}
        message={t('favorites.unreadableMessage')}
        action={{ label: t('common.retry'), onPress: loadFavorites }}
      />
    </Screen>
  );
}
