import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SongSummary } from '../../songs/song';
import type { TextRange } from '../../search/text-range';
import { colors } from '../theme/colors';
import { ROW_HEIGHT, spacing } from '../theme/metrics';
import { surfaces } from '../theme/surfaces';
import { useEffectiveWidth, useTextScale } from '../theme/TextScaleProvider';
import { AppText } from './AppText';
import { Artwork } from './Artwork';
import { BrandedNumber } from './BrandedNumber';
import { HighlightedText } from './HighlightedText';
import { MachineNumber } from './MachineNumber';
import { SongTitle } from './SongTitle';
import { Touchable, type TouchableProps } from './Touchable';
import { useBrandName } from './use-brand-name';

const MIN_WIDTH_FOR_ARTWORK = 295;
const MIN_WIDTH_FOR_NUMBER_COLUMN = 220;
const VERTICAL_PADDING = 11;
const CAPTION = { variant: 'caption', color: 'textSecondary' } as const;

interface SongRowProps extends Pick<
  TouchableProps,
  'accessibilityActions' | 'onAccessibilityAction' | 'onLongPress' | 'style'
> {
  song: Pick<SongSummary, 'title' | 'artist' | 'brand' | 'number' | 'artworkUrl'>;
  /** Without it the row is not interactive. */
  onPress?: () => void;
  isFavorite?: boolean;
  /** Labels the number with its brand. */
  showsBrand?: boolean;
  titleRanges?: readonly TextRange[];
  artistRanges?: readonly TextRange[];
  /** Follows the artist on the same line. */
  detail?: string;
  detailRanges?: readonly TextRange[];
  /** The text of `children` for screen readers. */
  accessibilityDetail?: string;
  leading?: ReactNode;
  /** A separate control after the number, such as a drag handle. */
  trailing?: ReactNode;
  /** Additional lines under the artist. */
  children?: ReactNode;
}

export function SongRow({
  song,
  onPress,
  isFavorite = false,
  showsBrand = false,
  titleRanges,
  artistRanges,
  detail,
  detailRanges,
  accessibilityDetail,
  leading,
  trailing,
  children,
  style,
  ...touchableProps
}: SongRowProps): ReactNode {
  const { t } = useTranslation();
  const brandName = useBrandName()(song.brand);
  const effectiveWidth = useEffectiveWidth();
  const paddingVertical = VERTICAL_PADDING * useTextScale();
  const hasNumberColumn = effectiveWidth >= MIN_WIDTH_FOR_NUMBER_COLUMN;
  const artist = song.artist || t('catalog.unknownArtist');
  const labelParts = [
    song.title,
    artist,
    `${brandName} ${song.number}`,
    isFavorite && t('catalog.favorite'),
    detail,
    accessibilityDetail,
  ];

  return (
    <View style={[surfaces.row, styles.row, style]}>
      <Touchable
        testID="song-row"
        role={onPress ? 'button' : 'img'}
        aria-label={labelParts.filter(Boolean).join(', ')}
        disabled={!onPress}
        onPress={onPress}
        {...touchableProps}
        style={[styles.content, { paddingVertical }, !trailing && styles.contentWithoutTrailing]}
      >
        {leading}
        {effectiveWidth >= MIN_WIDTH_FOR_ARTWORK && <Artwork song={song} />}
        <View style={[styles.columns, hasNumberColumn && styles.horizontalColumns]}>
          <View style={hasNumberColumn && styles.textColumn}>
            <SongTitle
              title={song.title}
              ranges={titleRanges}
              variant="title"
              suffixVariant="caption"
            />
            <View style={styles.artistLine}>
              {isFavorite && <Star size={13} color={colors.primary} fill={colors.primary} />}
              <AppText {...CAPTION} style={styles.artist}>
                <HighlightedText {...CAPTION} text={artist} ranges={artistRanges} />
                {detail ? ' · ' : null}
                {detail ? (
                  <HighlightedText {...CAPTION} text={detail} ranges={detailRanges} />
                ) : null}
              </AppText>
            </View>
            {children}
          </View>
          {showsBrand ? (
            <BrandedNumber song={song} isInline={!hasNumberColumn} />
          ) : (
            <MachineNumber number={song.number} />
          )}
        </View>
      </Touchable>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: ROW_HEIGHT, flexDirection: 'row' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.md,
  },
  contentWithoutTrailing: { paddingRight: spacing.lg },
  columns: { flex: 1 },
  horizontalColumns: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  textColumn: { flex: 1 },
  artistLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginTop: 1 },
  artist: { flex: 1, minWidth: 0 },
});
