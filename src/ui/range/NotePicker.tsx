import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { formatNote, formatScientificName, getSyllable } from '../../browse/notes';
import { buildKeyboardLayout, type PianoKey } from '../../browse/piano-layout';
import { AppText } from '../components/AppText';
import { Touchable } from '../components/Touchable';
import { colors } from '../theme/colors';
import { MIN_TARGET_SIZE, spacing } from '../theme/metrics';

/** With the key that the layout adds on each side, the keyboard is from C3 to C6. */
const SHOWN_NOTES = [50, 83];
const WHITE_KEY_WIDTH = 48;
const BLACK_KEY_WIDTH = 36;
const KEY_RADIUS = 8;
// The sheet's own margin, which the keyboard scrolls through.
const SIDE_MARGIN = spacing.xl;

interface NotePickerProps {
  selectedNote: number | null;
  /** The note that starts in the middle of the view. */
  initialNote: number;
  onSelect: (note: number) => void;
}

/** A keyboard that scrolls sideways, so that each key is large enough for a thumb. */
export function NotePicker({ selectedNote, initialNote, onSelect }: NotePickerProps): ReactNode {
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const [{ keys, whiteKeyCount }] = useState(() =>
    buildKeyboardLayout([...SHOWN_NOTES, initialNote]),
  );

  function scrollToInitialNote({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const center = keys.find(({ note }) => note === initialNote)?.center ?? 0;
    const x = SIDE_MARGIN + center * WHITE_KEY_WIDTH - layout.width / 2;
    scrollRef.current?.scrollTo({ x: Math.max(x, 0), animated: false });
  }

  function renderKey({ note, isBlack, center }: PianoKey): ReactNode {
    const isSelected = note === selectedNote;
    const width = isBlack ? MIN_TARGET_SIZE : WHITE_KEY_WIDTH;
    const labelProps = {
      color: isBlack && !isSelected ? 'textPrimary' : 'onPrimary',
      maxFontSizeMultiplier: 1,
      numberOfLines: 1,
    } as const;
    return (
      <Touchable
        key={note}
        role="radio"
        aria-label={formatNote(note)}
        aria-checked={isSelected}
        onPress={() => onSelect(note)}
        style={[
          styles.target,
          isBlack && styles.blackTarget,
          { width, left: center * WHITE_KEY_WIDTH - width / 2 },
        ]}
      >
        <View style={[styles.key, isBlack && styles.blackKey, isSelected && styles.selectedKey]}>
          <AppText variant={isBlack ? 'tabLabel' : 'button'} {...labelProps}>
            {formatScientificName(note)}
          </AppText>
          <AppText variant="tabLabel" {...labelProps}>
            {getSyllable(note)}
          </AppText>
        </View>
      </Touchable>
    );
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      onLayout={scrollToInitialNote}
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      <View
        role="radiogroup"
        aria-label={t('range.userNote')}
        style={[styles.keyboard, { width: whiteKeyCount * WHITE_KEY_WIDTH }]}
      >
        {keys.map(renderKey)}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -SIDE_MARGIN },
  scrollContent: { paddingHorizontal: SIDE_MARGIN },
  keyboard: { height: 140 },
  target: { position: 'absolute', height: '100%', paddingHorizontal: 1 },
  blackTarget: {
    zIndex: 1,
    height: '55%',
    paddingHorizontal: (MIN_TARGET_SIZE - BLACK_KEY_WIDTH) / 2,
  },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: spacing.sm,
    borderBottomLeftRadius: KEY_RADIUS,
    borderBottomRightRadius: KEY_RADIUS,
    backgroundColor: colors.pianoWhiteKey,
  },
  blackKey: { backgroundColor: colors.pianoBlackKey },
  selectedKey: { backgroundColor: colors.primary },
});
