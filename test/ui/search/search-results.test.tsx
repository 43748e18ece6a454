import { screen } from '@testing-library/react-native';

import type { Song } from '../../../src/api/generated/types.gen';
import type { Favorite } from '../../../src/favorites/collection';
import { buildCollection, buildFavorite } from '../../favorites/build-collection';
import { buildSong } from '../../support/build-song';
import {
  getSongRowLabels,
  openSong,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from '../../support/render-app';
import { createPartialDownloadEnvironment } from '../charts/create-partial-download-environment';
import { createFavoritesEnvironment } from '../favorites/render-favorites';

const BTS = { artist: '방탄소년단', artistAliases: ['BTS'] };
const DYNAMITE = { ...BTS, title: 'Dynamite', workId: 'dynamite', titleReadings: ['다이너마이트'] };
const COVER = buildSong({
  number: '35378',
  title: 'Dynamite',
  artist: '울랄라세션',
  popularity: 100,
});
const SONGS = [
  buildSong({
    ...BTS,
    number: '48636',
    title: '봄날',
    titleAliases: ['Spring Day'],
    popularity: 900,
  }),
  buildSong({ ...DYNAMITE, number: '75520', popularity: 800 }),
  buildSong({ ...BTS, number: '76860', title: 'Butter', popularity: 700 }),
  buildSong({ ...BTS, number: '96507', title: 'DNA', popularity: 600 }),
  buildSong({
    ...DYNAMITE,
    number: '62837',
    title: 'Dynamite MR',
    mainTitle: 'Dynamite',
    versionLabel: 'MR',
  }),
  COVER,
  buildSong({
    number: '48373',
    title: 'Beautiful',
    artist: '크러쉬',
    series: '도깨비',
    seriesAliases: ['Goblin'],
  }),
  buildSong({ brand: 'KY', number: '9431', title: '소주 한 잔', artist: '임창정' }),
];

interface SearchOptions {
  songs?: Song[];
  favorites?: Favorite[];
}

async function searchFor(query: string, { songs = SONGS, favorites }: SearchOptions = {}) {
  const collection = buildCollection({ favorites });
  await renderApp(await createFavoritesEnvironment({ songs, collection }));
  await openTab('Search');
  await typeText('Search songs', query);
}

function getNumbers(): (string | undefined)[] {
  return getSongRowLabels().map(label => /(TJ|KY) \d+/.exec(label)?.[0]);
}

describe('the artist card', () => {
  it('has the three best-known songs, above the rest', async () => {
    await searchFor('bts');

    expect(getNumbers()).toEqual(['TJ 48636', 'TJ 75520', 'TJ 76860', 'TJ 96507']);
  });

  it('shows the name that matched and the count of all songs', async () => {
    await searchFor('bts');

    expect(screen.getByTestId('artist-card')).toHaveTextContent(/방탄소년단BTS · 5 songs$/);
  });

  it("opens the artist's complete list", async () => {
    await searchFor('bts');

    await pressButton(/BTS · 5 songs/);

    expect(getNumbers()).toEqual(['TJ 48636', 'TJ 75520', 'TJ 76860', 'TJ 96507', 'TJ 62837']);
  });

  it('names the other singer of a duet', async () => {
    const performers = ['아이유', '임슬옹'].map(name => ({ id: name, name }));

    await searchFor('아이유', { songs: [buildSong({ artist: '아이유,임슬옹', performers })] });

    expect(screen.getByText('아이유, 임슬옹')).toBeOnTheScreen();
  });

  it('marks its count during the first download', async () => {
    await renderApp(createPartialDownloadEnvironment(() => new Promise(() => {})));
    await openTab('Search');

    await typeText('Search songs', '아이유');

    expect(screen.getByTestId('artist-card')).toHaveTextContent(/1 song so far$/);
  });
});

describe('versions', () => {
  it('are folded under their original', async () => {
    await searchFor('dynamite');

    expect(getNumbers()).toEqual(['TJ 75520', 'TJ 35378']);
  });

  it('unfold in place', async () => {
    await searchFor('dynamite');

    await pressButton('1 more version');

    expect(getNumbers()).toEqual(['TJ 75520', 'TJ 62837', 'TJ 35378']);
  });

  it('fold again for another query', async () => {
    await searchFor('dynamite');
    await pressButton('1 more version');

    await typeText('Search songs', 'dynam');

    expect(screen.getByRole('button', { name: '1 more version' })).toBeCollapsed();
  });

  it.each(['dynamite mr', '62837'])('are not folded for the query %s', async query => {
    await searchFor(query);

    expect(getSongRowLabels()[0]).toBe('Dynamite, MR, 방탄소년단, TJ 62837');
  });
});

describe('what matched', () => {
  it('is announced as a sound above the list', async () => {
    await searchFor('다이너마이트');

    expect(screen.getByRole('heading', { name: 'Sounds like 다이너마이트' })).toBeOnTheScreen();
  });

  it.each([
    { kind: 'a reading', query: '다이너마이트', expectedText: '다이너마이트' },
    { kind: 'an alias of the title', query: 'spring day', expectedText: 'Spring Day' },
    { kind: 'an alias of the series', query: 'goblin', expectedText: 'Goblin' },
  ])('is shown in the row for $kind', async ({ query, expectedText }) => {
    await searchFor(query);

    expect(screen.getByTestId('highlight')).toHaveTextContent(expectedText);
  });
});

describe('a favorite', () => {
  it("shows the user's key", async () => {
    await searchFor('35378', { favorites: [buildFavorite({ song: COVER, keyOffset: -2 })] });

    expect(screen.getByText('울랄라세션 · Key −2')).toBeOnTheScreen();
  });

  it('ranks before a better-known song', async () => {
    await searchFor('dynamite', { favorites: [buildFavorite({ song: COVER })] });

    expect(getNumbers()).toEqual(['TJ 35378', 'TJ 75520']);
  });

  it('does not move in the list from which it was starred', async () => {
    await searchFor('dynamite');

    await openSong('Dynamite, 울랄라세션');
    await pressButton('Add to favorites');
    await pressButton('Save');
    await pressButton('Back');

    expect(getSongRowLabels()).toEqual([
      'Dynamite, 방탄소년단, TJ 75520',
      'Dynamite, 울랄라세션, TJ 35378, Favorite',
    ]);
  });
});

describe('a song that only the other brand has', () => {
  it('is announced', async () => {
    await searchFor('소주 한잔');

    expect(screen.getByText('Found on KY, but not on TJ')).toBeOnTheScreen();
  });

  it('has the brand beside its number', async () => {
    await searchFor('소주 한잔');

    expect(screen.getByTestId('song-row')).toHaveTextContent(/KY9431$/);
  });

  it('is an ordinary result after a brand switch', async () => {
    await searchFor('소주 한잔');

    await pressControl('radio', 'KY');

    expect(screen.queryByText(/^Found on/)).not.toBeOnTheScreen();
  });
});

it('leads from the end of a list to the videos', async () => {
  await searchFor('butter');

  await pressButton('Search videos instead');

  expect(screen.getByRole('heading', { name: 'butter' })).toBeOnTheScreen();
});
