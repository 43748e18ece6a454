import { screen } from '@testing-library/react-native';

import { UNSORTED_FOLDER } from '../../../src/favorites/collection';
import { buildCollection, buildFavorite, buildFolder } from '../../favorites/build-collection';
import { readCollection, serializeCollection } from '../../favorites/seed-favorites';
import {
  getSongRowLabels,
  openSong,
  openTab,
  pressButton,
  pressControl,
  typeText,
} from '../../support/render-app';
import { BALLAD, renderSearchTab, TJ_ONLY_DUET } from '../browse/render-browse';

/** Opens 소주 한잔, whose highest note is 71. */
async function renderSong(highestNote: number | null, storageEntries?: Record<string, string>) {
  const environment = await renderSearchTab({ settings: { highestNote }, storageEntries });
  await pressButton('Autumn');
  await openSong('소주 한잔');
  return environment;
}

describe('Song Detail', () => {
  it('names the note in both notations', async () => {
    await renderSong(null);

    expect(screen.getByText('B4 · 2옥타브 시')).toBeOnTheScreen();
  });

  it('has no section for a song without a note', async () => {
    await renderSearchTab({ settings: { highestNote: 69 } });
    await pressButton('Duets');

    await openSong('썸');

    expect(screen.queryByText('Highest note')).toBeNull();
  });

  it.each([
    [72, 'In your range, 1 semitone below yours'],
    [71, 'Exactly your highest note'],
    [64, '7 semitones above yours, beyond the 6 steps of key change'],
  ])('offers no key to a user with note %i, and says "%s"', async (note, expectedText) => {
    await renderSong(note);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Use / })).toBeNull();
  });

  it('saves a song to Unsorted with the suggested key', async () => {
    const { services } = await renderSong(69);

    await pressButton('Use Key −2');

    expect((await readCollection(services.keyValueStorage)).favorites).toMatchObject([
      { songId: BALLAD.id, keyOffset: -2, folderIds: [UNSORTED_FOLDER.id] },
    ]);
  });

  it("replaces a favorite's key and keeps its folder", async () => {
    const folder = buildFolder();
    const favorite = buildFavorite({ song: BALLAD, keyOffset: 1, folderIds: [folder.id] });
    const collection = buildCollection({ folders: [folder], favorites: [favorite] });
    const { services } = await renderSong(69, serializeCollection(collection));

    await pressButton('Use Key −2');

    expect((await readCollection(services.keyValueStorage)).favorites).toMatchObject([
      { keyOffset: -2, folderIds: [folder.id] },
    ]);
  });

  it('offers the key again after Undo', async () => {
    await renderSong(69);
    await pressButton('Use Key −2');

    await pressButton('Undo');

    expect(screen.getByRole('button', { name: 'Use Key −2' })).toBeOnTheScreen();
  });

  it("offers a key once the user's note is set on the keyboard", async () => {
    await renderSong(null);
    await pressButton('Set yours');

    await pressControl('radio', 'G#4 · 2옥타브 솔#');
    await pressButton('Done');

    expect(screen.getByRole('button', { name: 'Use Key −3' })).toBeOnTheScreen();
  });
});

describe('In my range', () => {
  it("lists the songs up to the user's note, with their notes", async () => {
    await renderSearchTab({ settings: { highestNote: 73 } });

    await pressButton('In my range');

    expect(getSongRowLabels()).toEqual(['소주 한잔, 임창정, TJ 11491, B4']);
  });

  it('is filtered', async () => {
    await renderSearchTab({ settings: { highestNote: 74 } });
    await pressButton('In my range');

    await typeText('Filter this list', '아이유');

    expect(getSongRowLabels()).toEqual(['잔소리, 아이유, TJ 32663, D5']);
  });

  it('says so when no song is low enough', async () => {
    await renderSearchTab({ settings: { highestNote: 60 } });

    await pressButton('In my range');

    expect(screen.getByText('No songs up to C4')).toBeOnTheScreen();
  });

  it('says so when the selected brand has no notes', async () => {
    await renderSearchTab({ settings: { highestNote: 74 } });
    await pressButton('In my range');

    await pressControl('radio', 'KY');

    expect(screen.getByText('No highest notes on KY')).toBeOnTheScreen();
  });

  it('takes the note of a song that the user can just reach', async () => {
    await renderSearchTab();
    await pressButton('In my range');
    await pressButton('Set your highest note');
    await pressButton(/^Choose a song instead/);

    await openSong('잔소리');

    expect(screen.getByText('Up to D5 · 3옥타브 레')).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  it("removes the user's note", async () => {
    await renderSearchTab({ settings: { highestNote: 69 } });
    await openTab('Settings');
    await pressButton(/^Your highest note/);

    await pressButton('Remove');
    await pressButton('Done');

    expect(screen.getByText('Not set')).toBeOnTheScreen();
  });

  it('has no vocal range while no song has a note', async () => {
    await renderSearchTab({ songs: [TJ_ONLY_DUET], lists: [] });

    await openTab('Settings');

    expect(screen.queryByText('Vocal range')).toBeNull();
  });
});
