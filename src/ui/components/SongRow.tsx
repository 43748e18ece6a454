import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Term } from '../../search/ranking';
import { getMainTitle } from '../../songs/song';
import { formatArtist, getDistinctSubtitle, type DisplayedSong } from '../../songs/song-display';
import { colors } from '../theme/colors';
import { ROW_HEIGHT, spacing } from '../theme/metrics';
import { surfaces } from '../theme/surfaces';
import { useEffectiveWidth, useTextScale } from '../theme/TextScaleProvider';
import { AppText } from './AppText';
import { Artwork, useShowsArtwork } from './Artwork';
import { BrandedNumber } from './BrandedNumber';
import { MachineNumber } from './MachineNumber';
import { SongCaption } from './SongCaption';
import { SongTitle } from './SongTitle';
import { Touchable, type TouchableProps } from './Touchable';
import { useBrandName } from './use-brand-name';

const MIN_WIDTH_FOR_NUMBER_COLUMN = 220;
/** A card grows less than its text, so that about six fit on a phone at Large text. */
const SCALED_CARD_HEIGHT = 62;

export interface SongRowProps extends Pick<
  TouchableProps,
  | 'role'
  | 'aria-checked'
  | 'accessibilityActions'
  | 'onAccessibilityAction'
  | 'onLongPress'
  | 'style'
> {
  song: DisplayedSong;
  /**
   * `compact` and `version` are rows of a `RowCard`, without artwork. `version` shows the song's
   * version label, if it has one, instead of its title.
   */
  variant?: 'card' | 'compact' | 'version';
  /** Without it the row is not interactive. */
  onPress?: () => void;
  isFavorite?: boolean;
  /** False where the surrounding card names the artist. It also hides the series. */
  showsArtist?: boolean;
  /** Labels the number with its brand. */
  showsBrand?: boolean;
  /** What a query matched. The row highlights it, and adds the alias or reading that matched. */
  terms?: readonly Term[];
  /** Follows the artist on the same line. */
  detail?: string;
  /** The text of `children` for screen readers. */
  accessibilityDetail?: string;
  leading?: ReactNode;
  /** A separate control after the number, such as a drag handle. */
  trailing?: ReactNode;
  /** Additional lines under the artist. */
  children?: ReactNode;
}

/** The row of a song in every list and card of the app. */
export function SongRow({
  song,
  variant = 'card',
  onPress,
  isFavorite = false,
  showsArtist = true,
  showsBrand = false,
  terms = [],
  detail,
  accessibilityDetail,
  leading,
  trailing,
  children,
  style,
  ...touchableProps
}: SongRowProps): ReactNode {
  const { t } = useTranslation();
  const brandName = useBrandName()(song.brand);
  const isCard = variant === 'card';
  const showsArtwork = useShowsArtwork() && isCard;
  const cardHeight = Math.max(ROW_HEIGHT, SCALED_CARD_HEIGHT * useTextScale());
  const hasNumberColumn = useEffectiveWidth() >= MIN_WIDTH_FOR_NUMBER_COLUMN;
  const labelParts = [
    getMainTitle(song),
    song.versionLabel,
    getDistinctSubtitle(song),
    song.series && t('catalog.song.series', { series: song.series }),
    formatArtist(song) || t('catalog.unknownArtist'),
    `${brandName} ${song.number}`,
    isFavorite && t('catalog.favorite'),
    detail,
    accessibilityDetail,
  ];
  const hasCaption = showsArtist || detail !== undefined;
  const star = isFavorite && <Star size={13} color={colors.primary} fill={colors.primary} />;

  return (
    <View style={[styles.row, isCard && [surfaces.row, { minHeight: cardHeight }], style]}>
      <Touchable
        testID="song-row"
        role={onPress ? 'button' : 'img'}
        aria-label={labelParts.filter(Boolean).join(', ')}
        disabled={!onPress}
        onPress={onPress}
        {...touchableProps}
        style={[
          styles.content,
          isCard && { paddingLeft: showsArtwork || leading ? spacing.md : spacing.lg },
          isCard && !trailing && styles.cardContentWithoutTrailing,
        ]}
      >
        {leading}
        {showsArtwork && <Artwork song={song} />}
        <View style={[styles.flexible, hasNumberColumn && styles.horizontalColumns]}>
          <View style={hasNumberColumn && styles.flexible}>
            <View style={styles.line}>
              {!hasCaption && star}
              <View style={styles.flexible}>
                {variant === 'version' && song.versionLabel ? (
                  <AppText variant="title">{song.versionLabel}</AppText>
                ) : (
                  <SongTitle song={song} terms={terms} />
                )}
              </View>
            </View>
            {hasCaption && (
              <View style={[styles.line, styles.captionLine]}>
                {star}
                {showsArtist ? (
                  <SongCaption song={song} terms={terms} detail={detail} />
                ) : (
                  <AppText variant="caption" color="textSecondary">
                    {detail}
                  </AppText>
                )}
              </View>
            )}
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
  row: { minHeight: 48, flexDirection: 'row' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  cardContentWithoutTrailing: { paddingRight: spacing.lg },
  flexible: { flex: 1, minWidth: 0 },
  horizontalColumns: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  captionLine: { marginTop: 1 },
});
