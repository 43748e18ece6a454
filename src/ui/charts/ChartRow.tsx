import { memo, type ReactNode } from 'react';

import type { Song } from '../../songs/song';
import { AppText } from '../components/AppText';
import { CatalogSongRow } from '../song/CatalogSongRow';
import { spacing } from '../theme/metrics';
import { useTextScale } from '../theme/TextScaleProvider';

const EMPHASIZED_RANK_COUNT = 3;
const TWO_DIGIT_WIDTH = 20;

interface ChartRowProps {
  song: Song;
  rank?: number;
}

export const ChartRow = memo(function ChartRowView({ song, rank }: ChartRowProps): ReactNode {
  const minWidth = TWO_DIGIT_WIDTH * useTextScale();
  const rankText = rank !== undefined && (
    <AppText
      variant="bodyStrong"
      color={rank <= EMPHASIZED_RANK_COUNT ? 'textPrimary' : 'textSecondary'}
      isCentered
      style={{ minWidth, marginRight: -spacing.xs }}
    >
      {rank}
    </AppText>
  );
  return <CatalogSongRow song={song} leading={rankText} />;
});
