import type { Song } from '../api/generated/types.gen';

export type { Song };

/** The fields that a favorite's snapshot shares with a catalog song. */
export type SongSummary = Pick<
  Song,
  'id' | 'brand' | 'number' | 'title' | 'artist' | 'equivalentSongs' | 'artworkUrl'
>;

export type ChartTag = Song['chartTags'][number];

export const CHART_TAGS: readonly ChartTag[] = ['new', 'popular', 'classic'];
