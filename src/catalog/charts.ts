import type { ChartTag, Song } from './song';

export type Charts = Record<ChartTag, Song[]>;

function getChart(songs: readonly Song[], tag: ChartTag): Song[] {
  const getRank = (song: Song): number => song[`${tag}Rank`] ?? Number.MAX_SAFE_INTEGER;
  return songs
    .filter(song => song.chartTags.includes(tag))
    .sort((left, right) => getRank(left) - getRank(right));
}

export function getCharts(chartSongs: readonly Song[], brand: string | null): Charts {
  const songs = chartSongs.filter(song => song.brand === brand);
  return {
    new: getChart(songs, 'new'),
    popular: getChart(songs, 'popular'),
    classic: getChart(songs, 'classic'),
  };
}

/** Returns `chartSongs` itself if no chart is affected. */
export function updateChartSongs(
  chartSongs: readonly Song[],
  upsertedSongs: readonly Song[],
  removedSongIds: readonly string[],
): readonly Song[] {
  const changedIds = new Set([...upsertedSongs.map(song => song.id), ...removedSongIds]);
  const unchangedSongs = chartSongs.filter(song => !changedIds.has(song.id));
  const addedSongs = upsertedSongs.filter(song => song.chartTags.length > 0);
  return unchangedSongs.length === chartSongs.length && addedSongs.length === 0
    ? chartSongs
    : [...unchangedSongs, ...addedSongs];
}
