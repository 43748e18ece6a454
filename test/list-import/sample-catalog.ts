import type { Song } from '../../src/api/generated/types.gen';
import { getSongLookup } from '../../src/catalog/catalog';
import { matchList, type ListItem, type MatchedList } from '../../src/list-import/match-list';
import type { MatchContext } from '../../src/list-import/matching/match-line';
import { createBrandSearch } from '../../src/search/search-songs';
import { runToCompletion } from '../../src/services/time-slice';
import { buildSongId } from '../../src/songs/song';
import { buildIndex } from '../search/build-index';
import { buildSong } from '../support/build-song';

export const BRANDS = ['TJ', 'KY'];

function buildListing(id: string, title: string, artist: string, fields: Partial<Song> = {}): Song {
  const [brand, number] = id.split(' ');
  return buildSong({
    brand,
    number,
    title,
    artist,
    workId: title + artist,
    popularity: 600,
    ...fields,
  });
}

function linkTo(brand: string, number: string): Partial<Song> {
  return { equivalentSongs: [{ songId: buildSongId(brand, number), brand, number }] };
}

export const LIST_SONGS = [
  buildListing('TJ 48879', '밤편지', '아이유', { artistAliases: ['IU'], ...linkTo('KY', '49492') }),
  buildListing('KY 49492', '밤편지', '아이유', { artistAliases: ['IU'], ...linkTo('TJ', '48879') }),
  buildListing('TJ 11491', '소주 한잔', '임창정', linkTo('KY', '9431')),
  buildListing('KY 9431', '소주 한잔', '임창정', linkTo('TJ', '11491')),
  buildListing('TJ 62001', '소주한잔 MR', '임창정', {
    workId: '소주 한잔임창정',
    mainTitle: '소주 한잔',
    versionLabel: 'MR',
    popularity: 100,
  }),
  buildListing('TJ 33393', '좋은 날', '아이유', {
    artistAliases: ['IU'],
    titleAliases: ['Good Day'],
  }),
  buildListing('TJ 70001', 'Palette', '아이유', { artistAliases: ['IU'] }),
  buildListing('TJ 8797', 'Tears', '소찬휘', { titleReadings: ['티어스'] }),
  buildListing('TJ 14515', '응급실(쾌걸춘향OST)', 'izi', {
    mainTitle: '응급실',
    series: '쾌걸춘향',
  }),
  buildListing('TJ 14684', '가시', '버즈'),
  buildListing('TJ 19517', '가시', '이수', { popularity: 190 }),
  buildListing('TJ 76860', 'Butter', '방탄소년단', { artistAliases: ['BTS'] }),
  buildListing('TJ 9033', '고해', '임재범'),
  buildListing('TJ 80256', '고백', '멜로망스', { popularity: 540 }),
  buildListing('TJ 10821', '고백', '델리스파이스', { popularity: 450 }),
  buildListing('TJ 37545', '스물다섯, 스물하나', '자우림'),
  buildListing('TJ 30868', '8282', '다비치'),
  buildListing('TJ 8282', '다른 노래', '무명', { popularity: 10 }),
  buildListing('TJ 70002', '11:11', '태연'),
  buildListing('TJ 29295', 'Cupid', '카라', { popularity: 220 }),
  buildListing('TJ 70003', 'Mad Clown', '매드클라운', { artistAliases: ['Mad Clown'] }),
  buildListing('TJ 70004', '드라마', '아이유', { artistAliases: ['IU'] }),
  buildListing('TJ 70005', '나에게 그대만이', '유해준'),
  buildListing('TJ 70006', '그라데이션', '10cm', { artistAliases: ['십센치'] }),
  buildListing('TJ 91936', '흔들리는 꽃들 속에서 네 샴푸향이 느껴진거야', '장범준'),
  buildListing('TJ 70007', '노래방에서', '장범준'),
  buildListing('TJ 70008', '술이야', '장혜진', { subtitle: 'VIBE', titleReadings: ['바이브'] }),
  buildListing('TJ 101', '백한 번째 노래', '무명'),
  buildListing('TJ 102', '백두 번째 노래', '무명'),
  buildListing('KY 7777', '금영에만 있는 노래', '무명'),
  buildListing('KY 8282', '금영의 다른 노래', '무명', { popularity: 5 }),
  buildListing('KY 19517', '금영의 히트곡', '무명', { popularity: 900 }),
];

export function createMatchContext(songs: readonly Song[], selectedBrand: string): MatchContext {
  const buildBrandIndex = (brand: string) =>
    buildIndex(
      songs.filter(song => song.brand === brand),
      brand,
    );
  const catalog = getSongLookup(
    new Map(BRANDS.map(brand => [brand, buildBrandIndex(brand).shards])),
  );
  return { search: createBrandSearch(buildBrandIndex(selectedBrand)), catalog, brands: BRANDS };
}

export const TJ_CONTEXT = createMatchContext(LIST_SONGS, 'TJ');

export function matchText(text: string, context = TJ_CONTEXT): MatchedList {
  return runToCompletion(matchList(text, context));
}

function describeItem({ status, candidates: [song] }: ListItem): string {
  return song ? `${status} ${song.brand} ${song.number}` : status;
}

/** Returns the status and first candidate of each item, such as `found TJ 48879`. */
export function matchLines(...lines: string[]): string[] {
  return matchText(lines.join('\n')).items.map(describeItem);
}
