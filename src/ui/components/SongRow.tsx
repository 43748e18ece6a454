import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Term } from '../../search/ranking';
import { getReadableArtist } from '../../songs/readable-names';
import { getMainTitle, type SongSummary } from '../../songs/song';
import { getDistinctSubtitle } from '../../songs/song-display';
import { colors } from '../theme/colors';
import { ROW_HEIGHT, spacing } from '../theme/metrics';
import { surfaces } from '../theme/surfaces';
import { useEffectiveWidth, useTextScale } from '../theme/TextScaleProvider';
import { AppText } from './AppText';
import { Artwork, useShowsArtwork } from './Artwork';
import { BrandedNumber } from './BrandedNumber';
import { formatCredit } from './format-caption';
import { MachineNumber } from './MachineNumber';
import type { MenuItem } from './MenuSheet';
import { useOpenSongActions } from './song-actions-context';
import { SongCaption } from './SongCaption';
import { SongMenuButton } from './SongMenuButton';
import { SongTitle } from './SongTitle';
import { Touchable, type TouchableProps } from './Touchable';
import { useBrandName } from './use-brand-name';

/** In a narrower row the title takes the whole width, and the number moves under it. */
const MIN_WIDTHS_FOR_NUMBER_COLUMN = { titleOnly: 220, withCaption: 260, withTrailing: 310 };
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
  song: SongSummary;
  /**
   * `compact` and `version` are rows of a `RowCard`, without artwork. `version` shows the song's
   * version label, if it has one, instead of its title. `inline` has the artist beside the title, and
   * only `detail` below.
   */
  variant?: 'card' | 'compact' | 'version' | 'inline';
  /** Without it the row is not interactive. */
  onPress?: () => void;
  /** Called when the menu button or a long press opens the song actions. */
  onOpenActions?: () => void;
  /** Added to the song actions. */
  listItems?: MenuItem[];
  isFavorite?: boolean;
  /** False where the surrounding card names the artist. It also hides the series. */
  showsArtist?: boolean;
  /** Labels the number with its brand. */
  showsBrand?: boolean;
  /** What a query matched. The row highlights it, and adds the alias or reading that matched. */
  terms?: readonly Term[];
  /** Precedes the artist. */
  tag?: ReactNode;
  /** Follows the artist on the same line. */
  detail?: string;
  /** The text of `tag` and `children` for screen readers. */
  accessibilityDetail?: string;
  leading?: ReactNode;
  /** A separate control after the menu button, such as a drag handle. */
  trailing?: ReactNode;
  /** Additional lines under the artist. */
  children?: ReactNode;
}

/** The row of a song in every list and card of the app. */
export function SongRow({
  song,
  variant = 'card',
  onPress,
  onOpenActions,
  listItems,
  isFavorite = false,
  showsArtist = variant !== 'inline',
  showsBrand = false,
  terms = [],
  tag,
  detail,
  accessibilityDetail,
  leading,
  trailing,
  children,
  style,
  ...touchableProps
}: SongRowProps): ReactNode {
  const { t, i18n } = useTranslation();
  const brandName = useBrandName()(song.brand);
  const isCard = variant === 'card';
  const isInline = variant === 'inline';
  const showsArtwork = useShowsArtwork() && isCard;
  const cardHeight = Math.max(ROW_HEIGHT, SCALED_CARD_HEIGHT * useTextScale());
  const hasCaption = showsArtist || detail !== undefined;
  const contentKind = hasCaption ? 'withCaption' : 'titleOnly';
  const hasNumberColumn =
    useEffectiveWidth() >= MIN_WIDTHS_FOR_NUMBER_COLUMN[trailing ? 'withTrailing' : contentKind];
  const openSongActions = useOpenSongActions();
  // A checkbox or radio row is one target; its actions open by a long press.
  const hasMenuButton = onPress !== undefined && touchableProps.role === undefined;
  const labelParts = [
    getMainTitle(song),
    song.versionLabel,
    getDistinctSubtitle(song),
    song.series && t('catalog.song.series', { series: song.series }),
    formatCredit(t, song),
    `${brandName} ${song.number}`,
    isFavorite && t('catalog.favorite'),
    detail,
    accessibilityDetail,
  ];
  // A crowded row omits the series, unless the query may have matched it.
  const showsSeries = terms.length > 0 || !(detail || tag || trailing);
  const star = isFavorite && <Star size={13} color={colors.primary} fill={colors.primary} />;

  const caption = hasCaption && (
    <View style={[styles.line, styles.captionLine]}>
      {tag}
      {star}
      {showsArtist ? (
        <SongCaption song={song} terms={terms} detail={detail} showsSeries={showsSeries} />
      ) : (
        <AppText
          variant="caption"
          color="textSecondary"
          numberOfLines={isInline ? 2 : undefined}
          style={styles.flexible}
        >
          {detail}
        </AppText>
      )}
    </View>
  );
  const number = showsBrand ? (
    <BrandedNumber song={song} isInline={!hasNumberColumn} />
  ) : (
    <MachineNumber number={song.number} />
  );

  function openActions(): void {
    onOpenActions?.();
    openSongActions({ song, listItems });
  }

  return (
    <View style={[styles.row, isCard && [surfaces.row, { minHeight: cardHeight }], style]}>
      <Touchable
        testID="song-row"
        role={onPress ? 'button' : 'img'}
        aria-label={labelParts.filter(Boolean).join(', ')}
        disabled={!onPress}
        onPress={onPress}
        onLongPress={openActions}
        {...touchableProps}
        style={[
          styles.content,
          isCard && { paddingLeft: showsArtwork || leading ? spacing.md : spacing.lg },
          isCard && !hasMenuButton && !trailing && styles.cardContentWithoutTrailing,
        ]}
      >
        {leading}
        {showsArtwork && <Artwork song={song} />}
        <View style={[styles.flexible, styles.horizontalColumns]}>
          <View style={styles.flexible}>
            <View style={styles.line}>
              {!hasCaption && star}
              <View style={styles.flexible}>
                {variant === 'version' && song.versionLabel ? (
                  <AppText variant="title">{song.versionLabel}</AppText>
                ) : (
                  <SongTitle
                    song={song}
                    terms={terms}
                    annotation={isInline ? getReadableArtist(song, i18n.language) : undefined}
                  />
                )}
              </View>
            </View>
            {hasNumberColumn ? (
              caption
            ) : (
              <View style={styles.captionAndNumber}>
                <View style={styles.captionBesideNumber}>{caption}</View>
                {number}
              </View>
            )}
            {children}
          </View>
          {hasNumberColumn && number}
        </View>
      </Touchable>
      {hasMenuButton && (
        <SongMenuButton
          song={song}
          onPress={openActions}
          style={trailing ? styles.menuBeforeTrailing : isCard && styles.cardMenu}
        />
      )}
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
  cardMenu: { paddingRight: 6, marginLeft: -14 },
  menuBeforeTrailing: { zIndex: 1, marginRight: -spacing.sm },
  flexible: { flex: 1, minWidth: 0 },
  horizontalColumns: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  captionLine: { marginTop: 1 },
  // Without its own column the number ends the caption's line, or the next if the caption needs it.
  captionAndNumber: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
  captionBesideNumber: { flexGrow: 1, flexBasis: 96 },
});
