import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Library from 'lucide-react-native/icons/library';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useFavorites } from '../../favorites/FavoritesProvider';
import { useHistory } from '../../history/HistoryProvider';
import { listNights } from '../../history/summarize-history';
import { AppText } from '../components/AppText';
import { HighlightedText } from '../components/HighlightedText';
import { Touchable } from '../components/Touchable';
import { usePushScreen } from '../navigation/use-push-screen';
import { colors } from '../theme/colors';
import { radii, spacing } from '../theme/metrics';
import { surfaces } from '../theme/surfaces';
import { useEffectiveWidth, useTextScale } from '../theme/TextScaleProvider';
import type { FavoritesNavigation } from './favorites-routes';

// In a narrower row the tiles omit their details, so that the folders stay on the screen.
const MIN_WIDTH_FOR_DETAILS = 360;
// In a narrower tile a title would break inside a word, so the row wraps instead.
const MIN_TILE_WIDTH = 68;

interface TileProps {
  icon: LucideIcon;
  title: string;
  detail: string;
  onPress: () => void;
}

function Tile({ icon: Icon, title, detail, onPress }: TileProps): ReactNode {
  const showsDetail = useEffectiveWidth() >= MIN_WIDTH_FOR_DETAILS;
  const flexBasis = MIN_TILE_WIDTH * useTextScale() * useWindowDimensions().fontScale;
  return (
    <Touchable
      aria-label={`${title}, ${detail}`}
      onPress={() => onPress()}
      style={[
        surfaces.translucent,
        styles.tile,
        showsDetail ? styles.detailedTile : styles.compactTile,
        { flexBasis },
      ]}
    >
      <Icon size={22} color={colors.primary} />
      <HighlightedText
        text={title}
        variant={showsDetail ? 'title' : 'button'}
        isCentered={!showsDetail}
        style={showsDetail && styles.title}
      />
      {showsDetail && (
        <AppText variant="caption" color="textSecondary">
          {detail}
        </AppText>
      )}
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
  tile: { flexGrow: 1, gap: 2, borderRadius: radii.row },
  detailedTile: { padding: 14, paddingRight: spacing.xs },
  compactTile: {
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
  title: { marginTop: spacing.sm },
});
