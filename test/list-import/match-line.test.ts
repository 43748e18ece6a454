import { matchLines, matchText } from './sample-catalog';

describe('a title with its artist', () => {
  it.each([
    ['1. 소찬휘 - 티얼스(Tears)', '8797'],
    ['소찬휘 - 티얼스', '8797'],
    ['• 응급실 / izi', '14515'],
    ['가시 (버즈)', '14684'],
    ['가시 - 이수', '19517'],
    ['IZI - 응급실.mp3', '14515'],
    ['BTS (방탄소년단) - Butter', '76860'],
    ["BTS 'Butter' Official MV", '76860'],
    ['Butter - Remastered 2011 - BTS', '76860'],
    ['Butter by BTS (feat. Megan Thee Stallion)', '76860'],
    ['🎤 고백_델리스파이스 ㅋㅋㅋ', '10821'],
    ['델리스파이스고백', '10821'],
    ['델리스파이스의 고백', '10821'],
    ['- [x] 고백-델리스파이스 (2003)', '10821'],
    ['제목: 고백, 가수: 델리스파이스', '10821'],
    ['쾌걸춘향 / izi - 응급실', '14515'],
    ['델리스파이스 고백 #발라드', '10821'],
    ['델리스파이스 고백 ← 막곡', '10821'],
    ['델리스파이스 고백 여자키', '10821'],
    ['첫번째: 장범준 - 노래방에서', '70007'],
    ['IU - Good Day', '33393'],
    ['밤편지 Letter at night - 아이유', '48879'],
    ['10센치 - 그라데이션', '70006'],
    ['다비치 8282', '30868'],
    ['11:11 - 태연', '70002'],
    ['자우림 - 스물다섯, 스물하나', '37545'],
    ['임창정 - 소주 한잔 (MR)', '62001'],
    ['임창정 - 소주 한잔 (Live)', '11491'],
  ])('preselects the song of %s', (line, number) => {
    expect(matchLines(line)).toEqual([`found TJ ${number}`]);
  });

  it.each([
    ['another artist', 'FIFTY FIFTY - Cupid'],
    ['an artist with a similar name', '이예준 - 나에게 그대만이'],
    ['a longer title', '아이유 - 좋은 날 다시'],
    ['a sequel', '버즈 - 가시 (Part 2)'],
    ['the artist as a guest', '박효신 - 가시 (feat. 버즈)'],
    ["a song that is named after the line's artist", '매드클라운(Mad Clown) - Tic Toc'],
    ["a reading of a cover's subtitle", '없는 노래 - 바이브, 장혜진'],
    ['a title in a note', '아이유 - 없는 노래 (드라마 "호텔")'],
    ['a title in brackets beside another title', '아이유 - 없는 노래 (밤편지)'],
  ])('preselects nothing for %s', (_description, line) => {
    expect(matchText(line).items[0]?.status).not.toBe('found');
  });

  it('offers a song whose title the line gives in part', () => {
    expect(matchLines('장범준 - 흔들리는 꽃들 속에서')).toEqual(['doubtful TJ 91936']);
  });

  it('offers no other song of the artist', () => {
    expect(matchLines('아이유 - 우주 고양이 탱고')).toEqual(['notFound']);
  });

  it('offers the versions of the song after it', () => {
    const [item] = matchText('임창정 - 소주 한잔').items;

    expect(item?.candidates.map(({ number }) => number)).toEqual(['11491', '62001']);
  });
});

describe('a title alone', () => {
  it.each([
    ['the only well-known song of that title', '가시', 'found TJ 14684'],
    ['two well-known songs', '고백', 'doubtful TJ 80256'],
    ['a short title of a little-known song', 'Cupid', 'doubtful TJ 29295'],
    ['a short English alias', 'Good Day', 'doubtful TJ 33393'],
    ['unknown words in brackets', '고해 (2절만)', 'doubtful TJ 9033'],
    ['no song', '우주 고양이 탱고', 'notFound'],
  ])('with %s', (_description, line, expectedItem) => {
    expect(matchLines(line)).toEqual([expectedItem]);
  });
});

describe('a machine number', () => {
  it.each([
    ['TJ 11491', 'found TJ 11491'],
    ['태진노래방 11491번', 'found TJ 11491'],
    ['11491(TJ)', 'found TJ 11491'],
    ['금영 9431', 'found KY 9431'],
    ['48879', 'found TJ 48879'],
    ['48879 밤편지', 'found TJ 48879'],
    ['고백 10821', 'found TJ 10821'],
    ['49492 밤편지', 'found KY 49492'],
    ['밤편지 KY:49492 TJ:48879', 'found TJ 48879'],
  ])('identifies the song of %s', (line, expectedItem) => {
    expect(matchLines(line)).toEqual([expectedItem]);
  });

  it.each([
    ['that belongs to another title', '48879 좋은 날 - 아이유', 'doubtful TJ 33393'],
    ['that the catalog lacks', 'TJ 99999 밤편지', 'doubtful TJ 48879'],
    ['that is right only on the other brand', '밤편지 TJ 9033 KY 49492', 'doubtful TJ 48879'],
    ['that is also a title', '8282', 'doubtful TJ 30868'],
    ['whose song on the other brand is better known', '19517', 'doubtful TJ 19517'],
    ['whose song the selected brand lacks', '금영 7777', 'doubtful KY 7777'],
  ])('is doubtful: one %s', (_description, line, expectedItem) => {
    expect(matchLines(line)).toEqual([expectedItem]);
  });

  it('offers its own song after that of the title it disagrees with', () => {
    const [item] = matchText('48879 고해').items;

    expect(item?.candidates.map(({ number }) => number)).toEqual(['9033', '48879']);
  });
});

describe('a key', () => {
  it.each([
    ['밤편지 -2키', -2],
    ['밤편지 (+1)', 1],
    ['밤편지 Key −3', -3],
    ['밤편지 2키 내림', -2],
    ['밤편지 / 아이유 / +4', 4],
    ['밤편지 -9키', undefined],
  ])('is read from %s', (line, keyOffset) => {
    expect(matchText(line).items).toMatchObject([{ status: 'found', entry: { keyOffset } }]);
  });
});
