import type { TFunction } from 'i18next';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { suggestKey, type KeySuggestion } from '../../browse/key-suggestion';
import { formatNote } from '../../browse/notes';
import { MAX_KEY_OFFSET, UNSORTED_FOLDER } from '../../favorites/collection';
import { useFavorite } from '../../favorites/FavoritesProvider';
import { saveKeyOffset } from '../../favorites/folder-selection';
import { generateRecordIdentity } from '../../favorites/record-identity';
import { useSettings } from '../../settings/SettingsProvider';
import type { SongSummary } from '../../songs/song';
import { AppText } from '../components/AppText';
import { Card } from '../components/Card';
import { Section } from '../components/Section';
import { TextButton } from '../components/TextButton';
import { Touchable } from '../components/Touchable';
import { formatFolderName, formatKeyOffset } from '../favorites/format-text';
import { useCollectionEdit } from '../favorites/use-collection-edit';
import { colors } from '../theme/colors';
import { MIN_TARGET_SIZE, spacing } from '../theme/metrics';
import { SongKeyboard } from './SongKeyboard';
import { UserNoteSheet } from './UserNoteSheet';

/** `semitoneCount` is how far the song's highest note is above the user's. */
function describeFit(t: TFunction, semitoneCount: number, { status }: KeySuggestion): string {
  if (semitoneCount > 0) {
    const key = status === 'beyond_key_limit' ? 'range.beyondKeyLimit' : 'range.above';
    return t(key, { count: semitoneCount, limit: MAX_KEY_OFFSET });
  }
  if (status === 'offered') {
    return t('range.savedKeyTooHigh');
  }
  return semitoneCount === 0 ? t('range.equal') : t('range.below', { count: -semitoneCount });
}

/** Renders nothing unless the catalog has the song's highest note. */
export function HighestNoteSection({ song }: { song: SongSummary }): ReactNode {
  const { t } = useTranslation();
  const userNote = useSettings(settings => settings.highestNote);
  const favorite = useFavorite(song);
  const editCollection = useCollectionEdit();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const songNote = song.highestNote;
  if (songNote === undefined) {
    return null;
  }
  const suggestion = userNote === null ? null : suggestKey(songNote, userNote, favorite?.keyOffset);
  const openSheet = () => setIsSheetVisible(true);

  function saveKey(keyOffset: number): void {
    const identity = generateRecordIdentity();
    const values = {
      key: formatKeyOffset(t, keyOffset),
      name: formatFolderName(t, UNSORTED_FOLDER),
    };
    editCollection(
      collection => saveKeyOffset(collection, favorite?.songSnapshot ?? song, keyOffset, identity),
      t(favorite ? 'range.keySaved' : 'range.addedToFolder', values),
    );
  }

  return (
    <Section title={t('range.songNote')}>
      <Card style={styles.card}>
        <View style={styles.summary}>
          <View style={styles.text}>
            <AppText variant="title">{formatNote(songNote)}</AppText>
            <AppText variant="caption" color="textSecondary">
              {userNote !== null && suggestion
                ? describeFit(t, songNote - userNote, suggestion)
                : t('range.unknownRange')}
            </AppText>
          </View>
          {suggestion ? (
            <KeyAction suggestion={suggestion} onSave={saveKey} />
          ) : (
            <TextButton label={t('range.setYours')} onPress={openSheet} />
          )}
        </View>
        <Touchable
          aria-label={`${t('range.userNote')}, ${userNote === null ? t('range.notSet') : formatNote(userNote)}`}
          onPress={openSheet}
        >
          <SongKeyboard songNote={songNote} userNote={userNote} />
        </Touchable>
      </Card>
      <UserNoteSheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </Section>
  );
}

interface KeyActionProps {
  suggestion: KeySuggestion;
  onSave: (keyOffset: number) => void;
}

function KeyAction({ suggestion, onSave }: KeyActionProps): ReactNode {
  const { t } = useTranslation();
  if (!('keyOffset' in suggestion)) {
    return null;
  }
  const { status, keyOffset } = suggestion;
  const key = formatKeyOffset(t, keyOffset);
  return status === 'saved' ? (
    <View accessible aria-label={t('range.keySaved', { key })} style={styles.savedKey}>
      <Check size={16} color={colors.success} />
      <AppText variant="button" color="success">
        {key}
      </AppText>
    </View>
  ) : (
    <TextButton
      label={keyOffset === 0 ? t('range.useOriginalKey') : t('range.useKey', { key })}
      onPress={() => onSave(keyOffset)}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  text: { flexGrow: 1, flexBasis: 170, gap: 2 },
  savedKey: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
