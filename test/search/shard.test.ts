import { createShard, findSongByNumber, updateShard } from '../../src/search/shard';
import { openShard, serializeShard } from '../../src/search/shard-format';
import { buildSong } from '../support/build-song';

describe('stored text', () => {
  const storedText = serializeShard(createShard([buildSong()]));

  it('keeps every field of a song', () => {
    const song = buildSong({
      number: '48879',
      title: '"밤\n편지"\t|\\',
      artist: '',
      artistAliases: ['IU'],
      titleAliases: ['Through the Night'],
      equivalentSongs: [{ songId: 'ky-49492', brand: 'KY', number: '49492' }],
      releaseDate: '2017-03-24',
      artworkUrl: 'https://example.com/48879.png',
      chartTags: ['new', 'popular', 'classic'],
      popularRank: 1,
      newRank: 2,
      classicRank: 3,
    });

    const shard = openShard(serializeShard(createShard([buildSong(), song])));

    expect(findSongByNumber(shard, '48879')).toEqual(song);
  });

  it('is rejected when truncated', () => {
    expect(() => openShard(storedText.slice(0, -1))).toThrow('its header declares');
  });

  it('is rejected with another schemaVersion', () => {
    expect(() => openShard(storedText.replace(/\d+/, '0'))).toThrow('schemaVersion');
  });
});

describe('updateShard', () => {
  const firstSong = buildSong({ number: '1', title: '아리랑' });
  const secondSong = buildSong({ number: '2', title: '밤편지', popularRank: 1 });
  const shard = createShard([firstSong, secondSong]);

  it('adds a song', () => {
    const changes = { upsertedSongs: [firstSong], removedNumbers: [] };

    expect(updateShard(createShard([secondSong]), changes)).toEqual(shard);
  });

  it('replaces the song that has the same number', () => {
    const changedSong = buildSong({ number: '2', title: '좋은 날' });

    const updatedShard = updateShard(shard, { upsertedSongs: [changedSong], removedNumbers: [] });

    expect(updatedShard).toEqual(createShard([firstSong, changedSong]));
  });

  it('removes a song', () => {
    const updatedShard = updateShard(shard, { upsertedSongs: [], removedNumbers: ['2'] });

    expect(updatedShard).toEqual(createShard([firstSong]));
  });
});

describe('findSongByNumber', () => {
  it('does not match part of a number', () => {
    expect(findSongByNumber(createShard([buildSong({ number: '1102' })]), '110')).toBeUndefined();
  });
});
