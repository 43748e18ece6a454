import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Minus from 'lucide-react-native/icons/minus';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsFavorite } from '../../favorites/FavoritesProvider';
import type { ListEntry } from '../../list-import/list-entry';
import type { SavedSong } from '../../songs/saved-song';
import { formatSongName } from '../../songs/song-display';
import { AppText } from '../components/AppText';
import { Checkbox } from '../components/Checkbox';
import { joinCaption } from '../components/format-caption';
import { Touchable } from '../components/Touchable';
import { formatChangedKey } from '../favorites/format-text';
import { SavedSongRow } from '../song/SavedSongRow';
import { colors } from '../theme/colors';
import { CONTROL_HEIGHT, spacing } from '../theme/metrics';
import { surfaces } from '../theme/surfaces';
import { quoteLine } from './pasted-text';

interface ReviewSongRowProps {
  song: SavedSong;
  entry: ListEntry;
  isSelected: boolean;
  onToggle: () => void;
  onOpen: () => void;
}

/** The song of a line, above the line itself. */
export function ReviewSongRow({
  song,
  entry,
  isSelected,
  onToggle,
  onOpen,
}: ReviewSongRowProps): ReactNode {
  const { t } = useTranslation();
  const isFavorite = useIsFavorite(song);
  // A saved song keeps its own key and memo.
  const { keyOffset, memo }: Partial<ListEntry> = isFavorite ? {} : entry;
  const line = quoteLine(entry.text);
  return (
    <View style={[surfaces.row, styles.songRow]}>
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        aria-label={formatSongName(song)}
        onPress={() => onToggle()}
        style={styles.checkbox}
      >
        <Checkbox isChecked={isSelected} />
      </Touchable>
      <SavedSongRow
        savedSong={song}
        variant="inline"
        role="button"
        isFavorite={isFavorite}
        detail={joinCaption(formatChangedKey(t, keyOffset), line)}
        memo={memo}
        onPress={onOpen}
        style={styles.flexible}
      />
      <Touchable
        aria-label={t('listImport.otherSongs', { line })}
        onPress={() => onOpen()}
        style={styles.chevron}
      >
        <ChevronRight size={20} color={colors.textSecondary} />
      </Touchable>
    </View>
  );
}

interface LineRowProps {
  text: string;
  isSkipped: boolean;
  onSearch: () => void;
}

/** A line without a song. */
export function LineRow({ text, isSkipped, onSearch }: LineRowProps): ReactNode {
  const { t } = useTranslation();
  const Icon = isSkipped ? Minus : SearchX;
  return (
    <Touchable
      aria-label={`${quoteLine(text)}, ${t('listImport.search')}`}
      onPress={() => onSearch()}
      style={[surfaces.row, styles.lineRow]}
    >
      <Icon size={22} color={colors.textSecondary} />
      <AppText color="textSecondary" numberOfLines={2} style={styles.flexible}>
        {quoteLine(text)}
      </AppText>
      <AppText variant="button" color="primary">
        {t('listImport.search')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  songRow: { minHeight: 66, flexDirection: 'row' },
  checkbox: { justifyContent: 'center', paddingLeft: 14, paddingRight: spacing.md },
  flexible: { flex: 1, minWidth: 0 },
  chevron: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    marginLeft: -spacing.md,
    paddingRight: spacing.sm,
  },
  lineRow: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
