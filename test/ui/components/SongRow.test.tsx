import { screen } from '@testing-library/react-native';

import type { Song } from '../../../src/songs/song';
import { SongRow } from '../../../src/ui/components/SongRow';
import { buildSong } from '../../support/build-song';
import { createTestEnvironment } from '../../support/create-test-environment';
import { renderWithProviders } from '../../support/render-app';

const LEMON = buildSong({
  title: 'Lemon',
  artist: '米津玄師',
  artistAliases: ['요네즈켄시', 'Kenshi Yonezu'],
  series: 'アンナチュラル',
  seriesAliases: ['언내추럴', 'Unnatural'],
});

async function renderRow(song: Song, deviceLocale: string, detail?: string): Promise<void> {
  await renderWithProviders(
    <SongRow song={song} detail={detail} />,
    createTestEnvironment({ deviceLocale }),
  );
}

it.each([
  ['en-US', 'Kenshi Yonezu'],
  ['ko-KR', '요네즈켄시'],
])('names a Japanese artist in the script of %s', async (deviceLocale, expectedName) => {
  await renderRow(LEMON, deviceLocale);

  expect(screen.getByText(expectedName)).toBeOnTheScreen();
});

it('names the series in Latin letters in the English interface', async () => {
  await renderRow(LEMON, 'en-US');

  expect(screen.getByText('Unnatural OST')).toBeOnTheScreen();
});

it('keeps a Korean artist in Hangul in the Korean interface', async () => {
  await renderRow(buildSong({ artist: '아이유', artistAliases: ['IU'] }), 'ko-KR');

  expect(screen.getByText('아이유')).toBeOnTheScreen();
});

it('keeps the name of an artist who has no Latin alias', async () => {
  await renderRow(buildSong({ artist: '김광석' }), 'en-US');

  expect(screen.getByText('김광석')).toBeOnTheScreen();
});

it('omits the series beside a detail', async () => {
  await renderRow(LEMON, 'en-US', 'Key −2');

  expect(screen.queryByText('Unnatural OST')).not.toBeOnTheScreen();
});
