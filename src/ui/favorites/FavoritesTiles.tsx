import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Library from 'lucide-react-native/icons/library';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFavorites } from '../../favorites/FavoritesProvider';
import { useHistory } from '../../history/HistoryProvider';
import { listNights } from '../../history/summarize-history';
import { AppText } from '../components/AppText';
import { Touchable } from '../components/Touchable';
import { usePushScreen } from '../navigation/use-push-screen';
import { colors } from '../theme/colors';
import { radii, spacing } from '../theme/metrics';
import { surfaces } from '../theme/surfaces';
import { useTextScale } from '../theme/TextScaleProvider';
import type { FavoritesNavigation } from './favorites-routes';

// Three tiles fit in one row at this width, and wrap at Large text.
const MIN_TILE_WIDTH = 104;

interface TileProps {
  icon: LucideIcon;
  title: string;
  detail: string;
  onPress: () => void;
}

function Tile({ icon: Icon, title, detail, onPress }: TileProps): ReactNode {
  const flexBasis = MIN_TILE_WIDTH * useTextScale();
  return (
    <Touchable
      aria-label={`${title}, ${detail}`}
      onPress={() => onPress()}
      style={[surfaces.translucent, styles.tile, { flexBasis }]}
    >
      <Icon size={22} color={colors.primary} />
      <AppText variant="title" style={styles.title}>
        {title}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {detail}
      </AppText>
    </Touchable>
  );
}

function HistoryTile(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const nightCount = useHistory(state => listNights(state.collection).length);
  return (
    <Tile
      icon={History}
      title={t('history.title')}
      detail={
        nightCount > 0 ? t('history.nightCount', { count: nightCount }) : t('history.tileHint')
      }
      onPress={() => navigation.navigate('History')}
    />
  );
}

/** The row of shortcuts above the folders. */
export function FavoritesTiles(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<FavoritesNavigation>();
  const pushScreen = usePushScreen();
  const favoriteCount = useFavorites(state => state.collection.favorites.length);
  return (
    <View style={styles.tiles}>
      <Tile
        icon={Library}
        title={t('favorites.allSongs')}
        detail={t('common.songCount', { count: favoriteCount })}
        onPress={() => navigation.navigate('AllSongs')}
      />
      <HistoryTile />
      <Tile
        icon={ClipboardPaste}
        title={t('listImport.paste')}
        detail={t('listImport.tileDetail')}
        onPress={() => pushScreen('PasteList', undefined)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginBottom: spacing.md },
  tile: { flexGrow: 1, gap: 2, padding: 14, paddingRight: spacing.sm, borderRadius: radii.row },
  title: { marginTop: spacing.sm },
});
