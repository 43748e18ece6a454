import { createListPicker } from '../../src/browse/random-pick';
import { buildSong } from '../support/build-song';

const FIRST_SONG = buildSong({ number: '1' });
const SECOND_SONG = buildSong({ number: '2' });
const pickSong = createListPicker([FIRST_SONG, SECOND_SONG], song => song);

describe.each([0, 0.99])('with Math.random() = %d', randomValue => {
  beforeEach(() => jest.spyOn(Math, 'random').mockReturnValue(randomValue));
  afterEach(() => jest.restoreAllMocks());

  it('skips a song that has come up tonight', () => {
    expect(pickSong(song => song === FIRST_SONG)).toEqual({ song: SECOND_SONG });
  });

  it('repeats another song than the previous one once all have come up', () => {
    expect(pickSong(() => true, SECOND_SONG)).toEqual({
      song: FIRST_SONG,
      reason: { kind: 'repeat' },
    });
  });
});
