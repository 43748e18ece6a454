import { resolveSavedSong } from '../../src/songs/resolve-saved-song';
import { buildSong } from '../support/build-song';
import { createMatchContext, matchLines, matchText, TJ_CONTEXT } from './sample-catalog';

describe('the text that release 1.0.0 shared', () => {
  it.each([
    [
      'English',
      'Duets\n\n응급실(쾌걸춘향OST) · izi (TJ 14515)\n밤편지 · 아이유 (KY 49492, TJ 48879)',
    ],
    [
      'Korean',
      '듀엣\n\n응급실(쾌걸춘향OST) · izi (TJ 14515)\n밤편지 · 아이유 (금영 49492, TJ 48879)',
    ],
  ])('gives its listings in %s', (_language, text) => {
    expect(matchLines(text)).toEqual(['found TJ 14515', 'found KY 49492']);
  });

  it.each([
    ['decomposed Hangul', (text: string) => text.normalize('NFD')],
    ['non-breaking spaces', (text: string) => text.replace(/ /g, '\u00a0')],
    ['Windows line breaks', (text: string) => text.replace(/\n/g, '\r\n')],
  ])('reads the same with %s', (_description, convertText) => {
    const text = '듀엣\n\n밤편지 · 아이유 (금영 49492, TJ 48879)';

    expect(matchText(convertText(text))).toEqual(matchText(text));
  });

  it('names its folder, even if that is a title', () => {
    expect(matchText('고해\n\n가시 · 버즈 (TJ 14684)')).toMatchObject({
      folderNames: ['고해'],
      items: [{ entry: { folderName: '고해' } }],
    });
  });

  it.each(['no longer in catalog', '곡 목록에서 빠진 노래'])(
    'gives a song marked "%s" as it was saved, although its number has a new song',
    note => {
      expect(matchText(`옛 노래 · 옛 가수 (TJ 48879: ${note})`).items).toMatchObject([
        { status: 'found', candidates: [{ title: '옛 노래', artist: '옛 가수', number: '48879' }] },
      ]);
    },
  );
});

describe('a shared line', () => {
  it('is preselected although the selected brand lacks its song', () => {
    expect(matchLines('금영에만 있는 노래 · 무명 (KY 7777)')).toEqual(['found KY 7777']);
  });

  it('gives a version and not its original', () => {
    expect(matchLines('소주 한잔 (MR) · 임창정 (TJ 62001)')).toEqual(['found TJ 62001']);
  });

  it('is doubtful if its number has gone to another song since', () => {
    expect(matchLines('고해 · 임재범 (TJ 48879)')).toEqual(['doubtful TJ 9033']);
  });

  it('is offered as it was saved if its song has left the catalog since', () => {
    expect(matchLines('옛 노래 · 옛 가수 (TJ 55555)')).toEqual(['doubtful TJ 55555']);
  });

  it('is read inside a chat message', () => {
    expect(matchLines('[민수] [오후 9:41] 가시 · 이수 (TJ 19517)')).toEqual(['found TJ 19517']);
  });

  it('gives the duplicate listing that has both of its numbers', () => {
    const createLink = (brand: string, number: string) => ({
      workId: 'work',
      equivalentSongs: [{ songId: `${brand.toLowerCase()}-${number}`, brand, number }],
    });
    const songs = [
      buildSong({ brand: 'KY', number: '1', ...createLink('TJ', '2') }),
      buildSong({ number: '2', ...createLink('KY', '1') }),
      buildSong({ number: '3', ...createLink('KY', '1') }),
    ];

    const { items } = matchText(
      '사랑했지만 · 김광석 (KY 1, TJ 3)',
      createMatchContext(songs, 'KY'),
    );

    expect(items[0]?.candidates).toMatchObject([{ brand: 'TJ', number: '3' }]);
  });

  it("gives the sender's own match on the other brand", () => {
    const [item] = matchText('고해 · 임재범 (TJ 9033, KY 7777: my match)').items;

    const { song } = resolveSavedSong(
      item!.candidates[0]!,
      'KY',
      TJ_CONTEXT.catalog,
      item!.songMatches,
    );

    expect(song.number).toBe('7777');
  });

  it.each(['Key −2', '−2키'])('gives its key, %s, and the memo below it', keyLabel => {
    const { items } = matchText(`고해 · 임재범 (TJ 9033) ${keyLabel}\n> 간주 1:30: 점프\n>\n> 끝`);

    expect(items).toMatchObject([{ entry: { keyOffset: -2, memo: '간주 1:30: 점프\n\n끝' } }]);
  });
});

describe('a shared queue', () => {
  it.each(['Queue', '부를 곡'])(
    'gives its songs without the heading %s and the singers',
    heading => {
      const text = `${heading}\n\n1. 가시 · 이수 (TJ 19517) – 민수\n2. 금영에만 있는 노래 · 무명 (KY 7777)`;

      expect(matchLines(text)).toEqual(['found TJ 19517', 'found KY 7777']);
    },
  );
});

describe('the shared text of all folders', () => {
  const list = matchText(
    '📁 미분류\n\n📁 A\n고해 · 임재범 (TJ 9033)\n\n📁 B\n고해 · 임재범 (TJ 9033)',
  );

  it('names an empty folder too', () => {
    expect(list.folderNames).toEqual(['미분류', 'A', 'B']);
  });

  it('gives each line its folder', () => {
    expect(list.items.map(({ entry }) => entry.folderName)).toEqual(['A', 'B']);
  });
});
