import fc from 'fast-check';

import { matchList, type Progress } from '../../src/list-import/match-list';
import { isListTooLong } from '../../src/list-import/reading/list-length';
import { runToCompletion } from '../../src/services/time-slice';
import { BRANDS, matchLines, matchText, TJ_CONTEXT } from './sample-catalog';

const NIGHT_LETTER = 'found TJ 48879';
const CONFESSION = 'found TJ 9033';
const THORN = 'found TJ 14684';

describe("a list's numbering", () => {
  it.each([
    ['without punctuation', ['101 밤편지', '102 고해']],
    ['counting down', ['102 밤편지', '101 고해']],
    ['with gaps', ['101. 밤편지', '[7] 고해']],
    ['in circles', ['① 밤편지', '② 고해']],
  ])('is no machine number %s', (_description, lines) => {
    expect(matchLines(...lines)).toEqual([NIGHT_LETTER, CONFESSION]);
  });

  it('is no machine number on a line of its own', () => {
    expect(matchLines('101', '밤편지', '102', '고해')).toEqual([
      'skipped',
      NIGHT_LETTER,
      'skipped',
      CONFESSION,
    ]);
  });
});

describe('a time', () => {
  it.each([
    ['before each song', ['15:20 밤편지', '19:33 고해', '[1:02:11] 가시']],
    ['after each song', ['밤편지 4:13', '고해 (5:03)', '가시 3:59']],
  ])('is removed %s', (_description, lines) => {
    expect(matchLines(...lines)).toEqual([NIGHT_LETTER, CONFESSION, THORN]);
  });

  it('is skipped on a line of its own', () => {
    expect(matchLines('밤편지', '4:13', '고해', '5:03', '가시', '3:59')[1]).toBe('skipped');
  });

  it('stays as the title of a single line', () => {
    expect(matchLines('11:11 태연', '고해')).toEqual(['found TJ 70002', CONFESSION]);
  });
});

describe('a number alone', () => {
  it.each(['금영', '[KY]', '금영 애창곡'])('belongs to the brand of the heading %s', heading => {
    expect(matchLines(heading, '8282')).toEqual(['skipped', 'doubtful KY 8282']);
  });

  it('belongs to the brand that starts its line', () => {
    expect(matchLines('금영 9431, 49492')).toEqual(['found KY 9431', 'found KY 49492']);
  });

  it("does not take the brand of another song's line", () => {
    expect(matchLines('금영 9431', '48879')).toEqual(['found KY 9431', NIGHT_LETTER]);
  });
});

describe('a chat export', () => {
  it.each([
    '[민수] [오후 9:41] 밤편지',
    '2024년 1월 8일 오후 9:41, 민수 : 밤편지',
    '2024. 1. 8. 오후 9:41, 민수 : 밤편지',
    'Jan 8, 2024 at 9:41 PM, Minsu : 밤편지',
    '[1/8/24, 9:41:03 PM] Minsu: 밤편지',
    '1/8/24, 21:41 - Minsu: 밤편지',
    '민수 (21:41): 밤편지',
    '21:41\t민수\t밤편지',
    'Date,User,Message\n2024-01-08 21:41:03,"민수","밤편지"',
  ])('loses the name and the time of %j', line => {
    expect(matchText(line).items).toMatchObject([{ status: 'found', entry: { text: '밤편지' } }]);
  });

  it.each([
    '민수 님과 카카오톡 대화',
    '--------------- 2024년 1월 8일 월요일 ---------------',
    '[민수] [오후 9:41] 사진',
    'Minsu — Today at 9:41 PM',
  ])('skips %s', line => {
    expect(matchLines(line)).toEqual(['skipped']);
  });
});

describe('the lines between songs', () => {
  it.each([
    '# 고백',
    '[발라드]',
    '고백:',
    '🎤 신나는 곡 🎤',
    '내 애창곡',
    '-----',
    'https://youtu.be/abc',
  ])('keeps %s as a skipped line', line => {
    expect(matchLines(line, '', '밤편지')).toEqual(['skipped', NIGHT_LETTER]);
  });

  it('asks about a heading that is a well-known title', () => {
    expect(matchLines('[고해]', '밤편지')).toEqual(['doubtful TJ 9033', NIGHT_LETTER]);
  });

  it('takes no form that every line has for a heading', () => {
    expect(matchLines('[밤편지]', '[고해]')).toEqual([NIGHT_LETTER, CONFESSION]);
  });

  it('reads the song beside a link', () => {
    expect(matchLines('밤편지 https://youtu.be/abc')).toEqual([NIGHT_LETTER]);
  });
});

describe("an artist's own line", () => {
  it('applies to the titles below it', () => {
    expect(matchLines('델리스파이스', '- 고백')).toEqual(['skipped', 'found TJ 10821']);
  });

  it('applies to the title above it', () => {
    expect(matchLines('가시', '이수')).toEqual(['found TJ 19517', 'skipped']);
  });

  it('can have two names of the artist', () => {
    expect(matchLines('Good Day', '아이유 (IU)')).toEqual(['found TJ 33393', 'skipped']);
  });

  it('does not also apply to the title of the next artist', () => {
    expect(matchLines('가시', '이수', '가시', '버즈')[2]).toBe(THORN);
  });

  it('leaves the album after it to the user', () => {
    expect(matchLines('밤편지', '아이유', 'Palette')[2]).toBe('doubtful TJ 70001');
  });

  it.each([
    ['a blank line', ''],
    ['a heading', '[발라드]'],
  ])('does not apply beyond %s', (_description, line) => {
    expect(matchLines('델리스파이스', '고백', line, '고백').at(-1)).toBe('doubtful TJ 80256');
  });
});

describe('a line of several songs', () => {
  it.each([
    '밤편지, 고해, 가시',
    '밤편지 / 고해 / 가시',
    '1. 밤편지 2. 고해 3. 가시',
    '아이유 - 밤편지, 임재범 - 고해, 버즈 - 가시',
  ])('is split: %s', line => {
    expect(matchLines(line)).toEqual([NIGHT_LETTER, CONFESSION, THORN]);
  });

  it.each([
    '아이유 - 밤편지, Good Day',
    '아이유: 밤편지, Good Day',
    '아이유 (밤편지, Good Day)',
    '밤편지, Good Day - 아이유',
  ])('gives each title the one artist of %s', line => {
    expect(matchLines(line)).toEqual([NIGHT_LETTER, 'found TJ 33393']);
  });

  it('offers the titles after a name that is no artist of theirs', () => {
    expect(matchLines('민수 - 가시, 고해')).toEqual(['doubtful TJ 14684', 'doubtful TJ 9033']);
  });

  it('keeps a title that has a comma', () => {
    expect(matchLines('밤편지, 스물다섯, 스물하나, 고해')).toEqual([
      NIGHT_LETTER,
      'found TJ 37545',
      CONFESSION,
    ]);
  });

  it('keeps an item that is no song', () => {
    expect(matchLines('밤편지, 우주 고양이 탱고, 고해')).toEqual([
      NIGHT_LETTER,
      'notFound',
      CONFESSION,
    ]);
  });

  it('is not split within a credit', () => {
    expect(matchLines('고해, 아이유 - 밤편지')).toEqual([NIGHT_LETTER]);
  });

  it('is not a table row beside other such lines', () => {
    expect(matchLines('밤편지, 고해', '가시, Butter')).toHaveLength(4);
  });
});

describe('a table', () => {
  it.each([
    ['a Korean header', ['번호\t제목\t가수', '101\t밤편지\t아이유', '102\t가시\t버즈']],
    [
      'an English header',
      ['Album Name,Artist Name(s),Track Name', 'Palette,IU,밤편지', '"A, B",버즈,가시'],
    ],
    [
      'semicolons and a byte order mark',
      ['\ufeffTitle;Artist\r', '밤편지;IU\r', ';\r', '가시;버즈\r'],
    ],
    [
      'no header',
      ['spotify:track:1,밤편지,IU,Palette,253000', 'spotify:track:2,가시,버즈,Effect,240000'],
    ],
    ['only numbers', ['곡명,TJ 번호', ',"48,879"', ',14684.0']],
    ['an unpaired quotation mark', ['제목\t가수', '"밤편지\t아이유', '가시\t버즈']],
  ])('is read with %s', (_description, lines) => {
    expect(matchLines(...lines)).toEqual([NIGHT_LETTER, THORN]);
  });

  it('does not take the album of an absent song for its title', () => {
    expect(matchLines('밤편지,IU,Palette', '가시,버즈,Effect', '없는 노래,IU,Palette')[2]).toBe(
      'notFound',
    );
  });

  it('has a doubtful row where the number disagrees', () => {
    expect(matchLines('곡번호,제목', '48879,고해')).toEqual(['doubtful TJ 9033']);
  });

  it('keeps its caption as a skipped line', () => {
    expect(matchLines('회식', '제목,가수', '가시,버즈')).toEqual(['skipped', THORN]);
  });

  it('gives the key and the memo of a row', () => {
    const { items } = matchText('제목\t키\t메모\n밤편지\t-2\t"2절은\n점프"');

    expect(items[0]?.entry).toMatchObject({ keyOffset: -2, memo: '2절은\n점프' });
  });

  it.each([
    ['a key that lost its plus sign', '제목,키\n밤편지,2', 2],
    ['such a key beside a lowered one', 'Title,Key\n밤편지,2\n고해,-1', 2],
    ["no key from a playlist's pitch class", 'Title,Key\n밤편지,2\n고해,11', undefined],
  ])('gives %s', (_description, text, keyOffset) => {
    expect(matchText(text).items[0]?.entry.keyOffset).toBe(keyOffset);
  });
});

describe('matchList', () => {
  it('reports its progress before each entry', () => {
    const reports: Progress[] = [];

    runToCompletion(matchList('밤편지\n\n고해', TJ_CONTEXT, progress => reports.push(progress)));

    expect(reports).toEqual([
      { matchedCount: 0, entryCount: 2 },
      { matchedCount: 1, entryCount: 2 },
    ]);
  });

  it('gives an item for every line that is not blank', () => {
    const pieces = ['밤편지', 'IU', '1', '48879', 'TJ', '-2키', ...' -/.:()[]"#🎤'];
    const line = fc
      .array(fc.constantFrom(...pieces), { maxLength: 8 })
      .map(parts => parts.join(''));

    fc.assert(
      fc.property(fc.array(line, { maxLength: 5 }), lines => {
        const lineIndexes = matchText(lines.join('\n')).items.map(({ entry }) => entry.lineIndex);

        expect([...new Set(lineIndexes)]).toEqual(
          lines.flatMap((text, index) => (text.trim() ? index : [])),
        );
      }),
      { seed: 1, numRuns: 200 },
    );
  });
});

describe('isListTooLong', () => {
  const listSharedLines = (count: number): string =>
    Array.from({ length: count }, (_, index) => `노래 · 가수 (TJ ${index + 1})\n> 메모\n`).join('');

  it.each([
    ['2,000 lines with blank lines between them', '밤편지\n\n'.repeat(2_000), false],
    ['2,001 lines', '밤편지\n'.repeat(2_001), true],
    ['2,001 titles on one line', '밤편지, '.repeat(2_001), true],
    ['2,001 titles between slashes', '밤편지 / '.repeat(2_001), true],
    ['a line of a million characters', '가'.repeat(1_000_001), true],
    ['2,000 shared songs in two folders', `📁 A\n${listSharedLines(2_000)}`.repeat(2), false],
    ['2,001 shared songs', listSharedLines(2_001), true],
  ])('judges %s', (_description, text, isTooLong) => {
    expect(isListTooLong(text, BRANDS)).toBe(isTooLong);
  });
});
