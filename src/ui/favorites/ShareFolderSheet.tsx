import Share2 from 'lucide-react-native/icons/share-2';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { listFolderFavorites, sortFolders, type Favorite } from '../../favorites/collection';
import { useFavoritesStore } from '../../favorites/FavoritesProvider';
import { formatAllFolders, formatSongList } from '../../list-import/shared-text';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { RowCard } from '../components/Card';
import { Checkbox } from '../components/Checkbox';
import { Sheet } from '../components/Sheet';
import { Touchable } from '../components/Touchable';
import { useShareText } from '../components/use-share-text';
import { spacing } from '../theme/metrics';
import type { MenuTarget } from './FolderMenu';
import { formatChangedKey, formatFolderName } from './format-text';
import { useFormatSongLine } from './use-format-song-line';

const OPTION_NAMES = ['keysAndMemos', 'allFolders'] as const;
const DEFAULT_OPTIONS = { keysAndMemos: false, allFolders: false };

interface ShareFolderSheetProps {
  /** Undefined while the sheet is closed. */
  target: MenuTarget | undefined;
  onClose: () => void;
}

/** Asks what the shared text includes. Both options are off each time, since a memo can be private. */
export function ShareFolderSheet({ target, onClose }: ShareFolderSheetProps): ReactNode {
  const { t } = useTranslation();
  const store = useFavoritesStore();
  const formatSongLine = useFormatSongLine();
  const shareText = useShareText();
  const [options, setOptions] = useState(DEFAULT_OPTIONS);
  const pendingText = useRef<string>(undefined);

  function formatFavorite({ songSnapshot, keyOffset, memo }: Favorite): string {
    const notes = options.keysAndMemos ? { keyLabel: formatChangedKey(t, keyOffset), memo } : {};
    return formatSongLine(songSnapshot, notes);
  }

  function formatText({ folder, favorites }: MenuTarget): string {
    if (!options.allFolders) {
      return formatSongList(favorites.map(formatFavorite), folder && formatFolderName(t, folder));
    }
    const { collection } = store.getState();
    return formatAllFolders(
      sortFolders(collection.folders).map(other => ({
        name: formatFolderName(t, other),
        songLines: listFolderFavorites(collection.favorites, other.id).map(formatFavorite),
      })),
    );
  }

  function submitOptions(): void {
    pendingText.current ??= target && formatText(target);
    onClose();
  }

  /** The system's sheet can open only after this one is dismissed. */
  function sharePendingText(): void {
    if (pendingText.current !== undefined) {
      shareText(pendingText.current);
    }
    pendingText.current = undefined;
    setOptions(DEFAULT_OPTIONS);
  }

  return (
    <Sheet
      isVisible={target !== undefined}
      title={t('listImport.share.title')}
      subtitle={
        options.allFolders
          ? t('listImport.share.allFolders.title')
          : formatFolderName(t, target?.folder)
      }
      footer={<Button icon={Share2} label={t('listImport.share.submit')} onPress={submitOptions} />}
      onClose={onClose}
      onDismissed={sharePendingText}
    >
      <RowCard>
        {OPTION_NAMES.map(name => (
          <Touchable
            key={name}
            role="checkbox"
            aria-checked={options[name]}
            onPress={() => setOptions({ ...options, [name]: !options[name] })}
            style={styles.option}
          >
            <Checkbox isChecked={options[name]} />
            <View style={styles.text}>
              <AppText variant="title">{t(`listImport.share.${name}.title`)}</AppText>
              <AppText variant="caption" color="textSecondary">
                {t(`listImport.share.${name}.detail`)}
              </AppText>
            </View>
          </Touchable>
        ))}
      </RowCard>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: 1, paddingVertical: spacing.md },
});
