import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { type Favorite, MAX_MEMO_LENGTH } from '../../favorites/collection';
import { setMemo, shiftKeyOffset } from '../../favorites/favorite-operations';
import { useFavorite } from '../../favorites/FavoritesProvider';
import type { SongSummary } from '../../songs/song';
import { Card } from '../components/Card';
import { Section } from '../components/Section';
import { TextField } from '../components/TextField';
import { spacing } from '../theme/metrics';
import { KeyStepper } from './KeyStepper';
import { useCollectionEdit } from './use-collection-edit';

/** Renders nothing unless `song` is a favorite. */
export function KeyAndMemoSection({ song }: { song: SongSummary }): ReactNode {
  const { t } = useTranslation();
  const favorite = useFavorite(song);
  const editCollection = useCollectionEdit();
  const isScreenFocused = useIsFocused();
  if (!favorite) {
    return null;
  }

  return (
    <Section title={t('favorites.keyAndMemo')}>
      <Card style={styles.card}>
        <KeyStepper
          keyOffset={favorite.keyOffset}
          onShift={semitoneCount =>
            editCollection(collection => shiftKeyOffset(collection, favorite.id, semitoneCount))
          }
        />
        {/* A screen above this one can edit the same memo, so the field reads it again on return. */}
        <MemoField key={`${favorite.id}/${isScreenFocused}`} favorite={favorite} />
      </Card>
    </Section>
  );
}

/** Stores every change at once, so that leaving the screen or the app loses no text. */
function MemoField({ favorite }: { favorite: Favorite }): ReactNode {
  const { t } = useTranslation();
  const editCollection = useCollectionEdit();
  // A changing `defaultValue` replaces the native text, which interrupts Hangul composition.
  const [initialMemo] = useState(favorite.memo);
  const [text, setText] = useState(initialMemo);
  const isTooLong = text.trim().length > MAX_MEMO_LENGTH;

  function saveMemo(input: string): void {
    setText(input);
    editCollection(collection => setMemo(collection, favorite.id, input));
  }

  function retryFailedSave(): void {
    if (text.trim() !== favorite.memo) {
      saveMemo(text);
    }
  }

  return (
    <TextField
      label={t('favorites.memo')}
      placeholder={t('favorites.memoPlaceholder')}
      defaultValue={initialMemo}
      multiline
      scrollEnabled={false}
      returnKeyType="done"
      submitBehavior="blurAndSubmit"
      error={isTooLong ? t('favorites.memoTooLong', { maxLength: MAX_MEMO_LENGTH }) : undefined}
      onChangeText={saveMemo}
      onBlur={retryFailedSave}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
