import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { buildKeyboardLayout, type PianoKey } from '../../browse/piano-layout';
import { AppText } from '../components/AppText';
import { colors } from '../theme/colors';
import { radii } from '../theme/metrics';
import { useEffectiveWidth } from '../theme/TextScaleProvider';

/** In white key widths. */
const BLACK_KEY_WIDTH = 0.6;
const MARKER_AREA_WIDTH = 4;
/** In effective points. A narrower key could not hold its marker. */
const MIN_WHITE_KEY_WIDTH = 31;
const CARD_INSET = 64;
const MAX_WHITE_KEY_COUNT = 15;

interface SongKeyboardProps {
  songNote: number;
  userNote: number | null;
}

/** Marks both notes, and dims the keys above the song's. The card's text says the same in words. */
export function SongKeyboard({ songNote, userNote }: SongKeyboardProps): ReactNode {
  const { t } = useTranslation();
  const fittingKeyCount = Math.floor((useEffectiveWidth() - CARD_INSET) / MIN_WHITE_KEY_WIDTH);
  const { keys, whiteKeyCount } = buildKeyboardLayout(
    [songNote, userNote ?? songNote],
    Math.min(fittingKeyCount, MAX_WHITE_KEY_COUNT),
  );

  function getFrame({ center }: PianoKey, width: number): ViewStyle {
    return {
      left: `${(100 * (center - width / 2)) / whiteKeyCount}%`,
      width: `${(100 * width) / whiteKeyCount}%`,
    };
  }

  function getKeyColor({ note, isBlack }: PianoKey): string {
    if (note === songNote) {
      return colors.primary;
    }
    if (note === userNote) {
      return colors.pianoUserKey;
    }
    if (isBlack) {
      return colors.pianoBlackKey;
    }
    return note < songNote ? colors.pianoWhiteKey : colors.pianoDimmedKey;
  }

  function getMarkerText(note: number): string {
    const names = [
      note === userNote && t('range.markers.user'),
      note === songNote && t('range.markers.song'),
    ];
    return names.filter(Boolean).join('\n');
  }

  return (
    <View aria-hidden style={styles.keyboard}>
      {keys.map(key => (
        <View
          key={key.note}
          style={[
            styles.key,
            key.isBlack && styles.blackKey,
            getFrame(key, key.isBlack ? BLACK_KEY_WIDTH : 1),
            { backgroundColor: getKeyColor(key) },
          ]}
        />
      ))}
      {keys
        .filter(({ note }) => note === songNote || note === userNote)
        .map(key => (
          <View
            key={key.note}
            style={[
              styles.markerArea,
              key.isBlack && styles.blackKeyMarkerArea,
              getFrame(key, MARKER_AREA_WIDTH),
            ]}
          >
            <View style={[styles.marker, { backgroundColor: getKeyColor(key) }]}>
              <AppText variant="tabLabel" color="onPrimary" isCentered maxFontSizeMultiplier={1.2}>
                {getMarkerText(key.note)}
              </AppText>
            </View>
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  keyboard: { height: 68 },
  key: {
    position: 'absolute',
    height: '100%',
    borderWidth: 1,
    borderColor: colors.pianoBlackKey,
    borderBottomLeftRadius: radii.badge,
    borderBottomRightRadius: radii.badge,
  },
  blackKey: { zIndex: 1, height: '52%' },
  markerArea: { position: 'absolute', zIndex: 2, bottom: 2, alignItems: 'center' },
  blackKeyMarkerArea: { bottom: '49%' },
  marker: { paddingHorizontal: 2, paddingVertical: 1, borderRadius: radii.badge },
});
