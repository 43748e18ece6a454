import { screen, within } from '@testing-library/react-native';

import { buildCollection, buildFavorite, buildFavorites } from '../../favorites/build-collection';
import { BALLAD_SONG, DUETS, listTitles } from '../../favorites/sample-collection';
import { buildSong } from '../../support/build-song';
import { readStoredCollection } from '../../support/read-stored-collection';
import { getSongRowLabels, pressButton, pressControl, typeText } from '../../support/render-app';
import {
  getFolderRowLabels,
  getSongTitles,
  performAccessibilityAction,
  renderFolder,
} from './render-favorites';

async function selectMenuItem(label: string): Promise<void> {
  await pressButton('Options for Ballads');
  await pressButton(label);
}

describe('the song list', () => {
  it('shows the key and the memo in the row', async () => {
    const favorite = buildFavorite({ song: BALLAD_SONG, keyOffset: -2, memo: '1절만' });

    await renderFolder('Unsorted', { collection: buildCollection({ favorites: [favorite] }) });

    expect(getSongRowLabels()).toEqual(['좋니, 윤종신, TJ 49818, Key −2, 1절만']);
  });

  it('renders only a window of 2,000 songs', async () => {
    await renderFolder('Unsorted', {
      collection: buildCollection({ favorites: buildFavorites(2000) }),
    });

    expect(getSongTitles()).toHaveLength(10);
  });

  it('reorders a song through an accessibility action', async () => {
    await renderFolder('Ballads');

    await performAccessibilityAction('Reorder 밤편지', 'moveDown');

    expect(getSongTitles()).toEqual(['잔소리', '밤편지', '좋니']);
  });

  it('removes a song through an accessibility action', async () => {
    await renderFolder('Ballads');

    await performAccessibilityAction(/^밤편지,/, 'remove');

    expect(getSongTitles()).toEqual(['잔소리', '좋니']);
  });

  it('reports a removal that cannot be written', async () => {
    const environment = await renderFolder('Ballads');
    environment.services.keyValueStorage.failWrites();

    await performAccessibilityAction(/^밤편지,/, 'remove');

    expect(screen.getByText(/Couldn't save/)).toBeOnTheScreen();
  });

  it('keeps the song whose removal cannot be written', async () => {
    const environment = await renderFolder('Ballads');
    environment.services.keyValueStorage.failWrites();

    await performAccessibilityAction(/^밤편지,/, 'remove');

    expect(getSongTitles()).toEqual(['밤편지', '잔소리', '좋니']);
  });

  it('moves a song to another folder', async () => {
    const environment = await renderFolder('Ballads');
    await performAccessibilityAction(/^밤편지,/, 'move');

    await pressButton('Duets, 1 song');

    expect(listTitles(await readStoredCollection(environment), DUETS)).toEqual([
      '잔소리',
      '밤편지',
    ]);
  });

  it('offers a folder created while moving a song', async () => {
    await renderFolder('Ballads');
    await performAccessibilityAction(/^밤편지,/, 'move');
    await pressButton('New folder');

    await typeText('Folder name', 'Rock');
    await pressButton('Create');

    expect(getFolderRowLabels()).toEqual(['Unsorted, 1 song', 'Duets, 1 song', 'Rock, 0 songs']);
  });
});

describe('the folder menu', () => {
  it('returns to the folder list after deleting the open folder', async () => {
    await renderFolder('Ballads');

    await selectMenuItem('Delete folder');

    expect(getFolderRowLabels()).toEqual(['Unsorted, 3 songs', 'Duets, 1 song']);
  });

  it('shares the songs with their brands and numbers', async () => {
    const { services } = await renderFolder('Ballads');

    await selectMenuItem('Share folder');
    await pressButton('Share');

    expect(services.shareSheet.shareText).toHaveBeenCalledWith(
      [
        'Ballads',
        '',
        '밤편지 · 아이유 (TJ 48879, KY 49492)',
        '잔소리 · 아이유, 임슬옹 (TJ 32663)',
        '좋니 · 윤종신 (TJ 49818)',
      ].join('\n'),
    );
  });

  it('marks a shared number that the catalog gave to another song', async () => {
    const { services } = await renderFolder('Unsorted', {
      songs: [buildSong({ number: '11019', workId: 'another-work' })],
    });

    await pressButton('Options for Unsorted');
    await pressButton('Share folder');
    await pressButton('Share');

    expect(services.shareSheet.shareText).toHaveBeenCalledWith(
      'Unsorted\n\n체념 · 빅마마 (TJ 11019: no longer in catalog)',
    );
  });

  it('reports a share sheet that fails to open', async () => {
    const { services } = await renderFolder('Ballads');
    services.shareSheet.shareText.mockRejectedValue(new Error('No activity'));

    await selectMenuItem('Share folder');
    await pressButton('Share');

    expect(screen.getByText("Couldn't open sharing")).toBeOnTheScreen();
  });

  it('does not pick the same random song twice in a row', async () => {
    await renderFolder('Ballads');
    await selectMenuItem('Pick a random song');
    const sheet = within(screen.getByTestId('sheet'));
    const firstNumber = sheet.getByTestId('machine-number').props.children;

    await pressButton('Pick again');

    expect(sheet.getByTestId('machine-number')).not.toHaveTextContent(firstNumber);
  });

  it('picks only songs that the selected brand has', async () => {
    await renderFolder('Ballads');
    await pressControl('radio', 'KY');

    await selectMenuItem('Pick a random song');

    expect(screen.queryByRole('button', { name: 'Pick again' })).toBeNull();
  });

  it('opens the random song', async () => {
    await renderFolder('Ballads');
    await selectMenuItem('Pick a random song');

    await pressButton('Open song');

    expect(screen.getByRole('heading', { name: /^(밤편지|잔소리|좋니)$/ })).toBeOnTheScreen();
  });
});
