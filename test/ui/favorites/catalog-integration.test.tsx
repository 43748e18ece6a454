import { screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import { FavoriteButton } from '../../../src/ui/favorites/FavoriteButton';
import { CatalogSongRow } from '../../../src/ui/song/CatalogSongRow';
import { buildCollection, buildFavorite } from '../../favorites/build-collection';
import {
  BALLAD_SONG,
  findFavoriteById,
  LINKED_KY_SONG,
  LINKED_TJ_SONG,
  UNSORTED_FAVORITE,
  UNSORTED_SONG,
} from '../../favorites/sample-collection';
import { KY_SONG, TJ_SONG, unlinkSong } from '../../songs/saved-song-samples';
import { readStoredCollection } from '../../support/read-stored-collection';
import {
  changeConnection,
  getSongRowLabels,
  openSong,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  renderWithProviders,
  restartApp,
} from '../../support/render-app';
import { createFavoritesEnvironment, openFolder, renderFolder } from './render-favorites';

const REASSIGNED_SONG = { ...UNSORTED_SONG, title: '거부', workId: 'another-work' };

describe('snapshots', () => {
  it('stores a correction from the catalog', async () => {
    const environment = await renderFolder('Unsorted', {
      songs: [{ ...UNSORTED_SONG, artist: 'Big Mama' }],
    });

    const favorite = findFavoriteById(
      await readStoredCollection(environment),
      UNSORTED_FAVORITE.id,
    );
    expect(favorite?.songSnapshot.artist).toBe('Big Mama');
  });

  it.each([
    ['lacks the song', BALLAD_SONG],
    ['gave the number to another song', REASSIGNED_SONG],
  ])('marks the row when the catalog %s', async (_description, song) => {
    await renderFolder('Unsorted', { songs: [song] });

    expect(getSongRowLabels()).toEqual(['체념, 빅마마, TJ 11019, no longer in catalog']);
  });

  it('does not mark the row while no catalog is downloaded', async () => {
    const environment = await createFavoritesEnvironment();
    environment.setOnline(false);
    await renderApp(environment);

    await openTab('Favorites');
    await openFolder('Unsorted');

    expect(getSongRowLabels()).toEqual(['체념, 빅마마, TJ 11019']);
  });

  it('opens the saved song, not the one that took its number', async () => {
    await renderFolder('Unsorted', { songs: [REASSIGNED_SONG] });

    await openSong('체념');

    expect(screen.getByRole('heading', { name: '체념' })).toBeOnTheScreen();
  });
});

describe('brands', () => {
  it('shows the numbers of the selected brand and names the missing ones', async () => {
    await renderFolder('Ballads');

    await pressControl('radio', 'KY');

    expect(getSongRowLabels()).toEqual([
      '밤편지, IU, KY 49492',
      '잔소리, 아이유, 임슬옹, TJ 32663, Not matched on KY',
      '좋니, 윤종신, TJ 49818, Not matched on KY',
    ]);
  });

  it('keeps the brand switch after Clear cache while offline', async () => {
    const environment = await renderFolder('Ballads');
    await changeConnection(environment, false);
    await openTab('Settings');
    await pressButton(/^Clear cache/);
    await pressButton('Clear cache');
    await restartApp(environment);
    await openTab('Favorites');
    await openFolder('Ballads');

    await pressControl('radio', 'KY');

    expect(getSongRowLabels()).toContain('밤편지, 아이유, KY 49492');
  });

  it.each([
    ['spell it differently', [TJ_SONG, KY_SONG], '(KY 58259, TJ 33962)'],
    ['disagree on whether it exists', [BALLAD_SONG, unlinkSong(KY_SONG)], '(KY 58259)'],
  ])('shares a song without a warning when the brands %s', async (_description, songs, numbers) => {
    const collection = buildCollection({ favorites: [buildFavorite({ song: TJ_SONG })] });
    const { services } = await renderFolder('Unsorted', { songs, collection });
    await pressControl('radio', 'KY');

    await pressButton('Options for Unsorted');
    await pressButton('Share folder');
    await pressButton('Share');

    expect(services.shareSheet.shareText).toHaveBeenCalledWith(
      `Unsorted\n\n내 손을 잡아 · 아이유 ${numbers}`,
    );
  });

  it('joins the favorites of both brands once the catalog links them', async () => {
    const favorites = [
      buildFavorite({ song: unlinkSong(TJ_SONG), memo: '2절부터' }),
      buildFavorite({ song: unlinkSong(KY_SONG), memo: '간주 점프', sortOrder: 1 }),
    ];

    await renderFolder('Unsorted', {
      songs: [TJ_SONG, KY_SONG],
      collection: buildCollection({ favorites }),
    });

    expect(getSongRowLabels()).toEqual(['내 손을 잡아, IU, TJ 33962, 2절부터 / 간주 점프']);
  });
});

describe('row stars', () => {
  const onUnrelatedRowRender = jest.fn();

  beforeEach(async () => {
    await renderWithProviders(
      <>
        <FavoriteButton song={LINKED_TJ_SONG} />
        <CatalogSongRow song={LINKED_KY_SONG} />
        <Profiler id="unrelated-row" onRender={onUnrelatedRowRender}>
          <CatalogSongRow song={BALLAD_SONG} />
        </Profiler>
      </>,
      await createFavoritesEnvironment({ collection: buildCollection() }),
    );
    await pressButton('Add to favorites');
    onUnrelatedRowRender.mockClear();
    await pressButton('Save');
  });

  it('marks the same song on the other brand', () => {
    expect(getSongRowLabels()).toEqual([
      '밤편지, IU, KY 49492, Favorite',
      '좋니, 윤종신, TJ 49818',
    ]);
  });

  it('does not re-render an unrelated row', () => {
    expect(onUnrelatedRowRender).not.toHaveBeenCalled();
  });
});

describe('lyrics', () => {
  it('does not show the lyrics of the song that took the number', async () => {
    await renderFolder('Unsorted', {
      songs: [REASSIGNED_SONG],
      lyricsBySongId: { 'tj-11019': '첫 소절' },
    });

    await openSong('체념');

    expect(screen.queryByText('첫 소절')).toBeNull();
  });

  it('pins the lyrics of a favorite when the connection returns', async () => {
    const environment = await createFavoritesEnvironment({
      collection: buildCollection({ favorites: [UNSORTED_FAVORITE] }),
      lyricsBySongId: { 'tj-11019': '첫 소절' },
    });
    environment.setOnline(false);
    await renderApp(environment);

    await changeConnection(environment, true);
    await changeConnection(environment, false);
    await openTab('Favorites');
    await openFolder('Unsorted');
    await openSong('체념');

    expect(screen.getByText('첫 소절')).toBeOnTheScreen();
  });
});
