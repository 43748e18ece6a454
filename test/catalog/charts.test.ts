import { getCharts, updateChartShard } from '../../src/catalog/charts';
import type { Song } from '../../src/songs/song';
import { buildSong } from '../support/build-song';

function buildChartShard(songs: Song[]) {
  return updateChartShard(undefined, 'TJ', { upsertedSongs: songs, removedNumbers: [] });
}

it('orders each chart by its own rank', () => {
  const chartShard = buildChartShard([
    buildSong({ number: '1', chartTags: ['new', 'popular'], newRank: 1, popularRank: 2 }),
    buildSong({ number: '2', chartTags: ['new', 'popular'], newRank: 2, popularRank: 1 }),
  ]);

  expect(getCharts(chartShard)).toMatchObject({
    new: [{ number: '1' }, { number: '2' }],
    popular: [{ number: '2' }, { number: '1' }],
    classic: [],
  });
});

it('keeps the same charts after changes outside them', () => {
  const chartShard = buildChartShard([buildSong({ number: '1', chartTags: ['new'] })]);
  const changes = { upsertedSongs: [buildSong({ number: '2' })], removedNumbers: ['3'] };

  expect(updateChartShard(chartShard, 'TJ', changes)).toBe(chartShard);
});
