import { screen } from '@testing-library/react-native';

import { buildCollection, buildFavorite } from '../../favorites/build-collection';
import { OTHER_KY_SONG, TJ_SONG, unlinkSong } from '../../songs/saved-song-samples';
import { buildSong } from '../../support/build-song';
import { createTestEnvironment, type TestEnvironment } from '../../support/create-test-environment';
import {
  getSongRowLabels,
  openSong,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
  typeText,
} from '../../support/render-app';
import { openFolder, renderFolder } from '../favorites/render-favorites';

const SONG = unlinkSong(TJ_SONG);
const CLOSE_SONG = buildSong({
  brand: 'KY',
  number: '7002',
  title: '내 손을 잡아',
  artist: '지은',
});
const songs = [SONG, CLOSE_SONG, OTHER_KY_SONG];

function chooseSong(number: string): Promise<void> {
  return pressControl('radio', new RegExp(`KY ${number}`));
}

describe('a favorite that is not matched on the selected brand', () => {
  let environment: TestEnvironment;

  beforeEach(async () => {
    const favorites = [buildFavorite({ song: SONG, memo: '2절부터' })];
    environment = await renderFolder('Unsorted', {
      songs,
      collection: buildCollection({ favorites }),
    });
    await pressControl('radio', 'KY');
    await openSong('내 손을 잡아');
    await chooseSong('7002');
  });

  it('has the chosen number after a restart', async () => {
    await restartApp(environment);
    await openTab('Favorites');
    await openFolder('Unsorted');

    expect(getSongRowLabels()).toEqual(['내 손을 잡아, 지은, KY 7002, 2절부터']);
  });

  it('keeps its memo on the Song Detail of the chosen song', () => {
    expect(screen.getByLabelText('Memo')).toHaveProp('defaultValue', '2절부터');
  });

  it('can be matched with another song from a search', async () => {
    await pressButton(/You matched it with KY 7002/);
    await typeText('Search songs', '7001');

    await chooseSong('7001');

    expect(screen.getByText('You matched it with KY 7001')).toBeOnTheScreen();
  });

  it('is not matched again after Remove', async () => {
    await pressButton(/You matched it with KY 7002/);

    await pressButton('Remove');

    expect(screen.getByText('Not matched on KY')).toBeOnTheScreen();
  });
});

describe('a catalog song without a link', () => {
  async function openMatchScreen(): Promise<TestEnvironment> {
    const environment = await renderApp(createTestEnvironment({ songs }));
    await openTab('Search');
    await typeText('Search songs', '33962');
    await openSong('내 손을 잡아');
    await pressButton(/Not matched on KY/);
    return environment;
  }

  it('is shared with the chosen number', async () => {
    const { services } = await openMatchScreen();
    await chooseSong('7002');

    await pressButton('Share song');

    expect(services.shareSheet.shareText).toHaveBeenCalledWith(
      '내 손을 잡아 · IU (TJ 33962, KY 7002: my match)',
    );
  });

  it('reports a choice that cannot be written', async () => {
    const { services } = await openMatchScreen();
    services.keyValueStorage.failWrites();

    await chooseSong('7002');

    expect(screen.getByText(/Couldn't save/)).toBeOnTheScreen();
  });
});
