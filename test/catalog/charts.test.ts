import { getCharts, updateChartSongs } from '../../src/catalog/charts';
import { buildSong } from '../support/build-song';

describe('getCharts', () => {
  it('orders each chart by its own rank', () => {
    const songs = [
      buildSong({ number: '1', chartTags: ['new', 'popular'], newRank: 1, popularRank: 2 }),
      buildSong({ number: '2', chartTags: ['new', 'popular'], newRank: 2, popularRank: 1 }),
    ];

    expect(getCharts(songs, 'TJ')).toMatchObject({
      new: [{ number: '1' }, { number: '2' }],
      popular: [{ number: '2' }, { number: '1' }],
      classic: [],
    });
  });

  it('omits the songs of other brands', () => {
    const songs = [buildSong({ brand: 'KY', chartTags: ['new'], newRank: 1 })];

    expect(getCharts(songs, 'TJ').new).toEqual([]);
  });
});

describe('updateChartSongs', () => {
  it('returns the same array for changes outside the charts', () => {
    const chartSongs = [buildSong({ number: '1', chartTags: ['new'] })];

    expect(updateChartSongs(chartSongs, [buildSong({ number: '2' })], ['tj-3'])).toBe(chartSongs);
  });
});
