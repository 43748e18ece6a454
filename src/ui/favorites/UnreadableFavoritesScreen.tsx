import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFavorites } from '../../favorites/FavoritesProvider';
import { CapsuleHeader } from '../components/CapsuleHeader';
import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/Screen';

export function UnreadableFavoritesScreen(): ReactNode {
  const { t } = useTranslation();
  const loadCollection = useFavorites(state => state.loadCollection);
  const isNewer = useFavorites(state => state.loadStatus === 'newer');
  return (
    <Screen>
      <CapsuleHeader title={t('common.tabs.Favorites')} />
      {isNewer ? (
        <EmptyState
          icon={CircleArrowUp}
          title={t('favorites.newerTitle')}
          message={t('favorites.newerMessage')}
        />
      ) : (
        <EmptyState
          icon={CircleAlert}
          title={t('favorites.unreadableTitle')}
          message={t('favorites.unreadableMessage')}
          action={{ label: t('common.retry'), onPress: loadCollection }}
        />
      )}
    </Screen>
  );
}
