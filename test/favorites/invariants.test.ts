import fc from 'fast-check';

import { compareFavorites, type FavoritesCollection } from '../../src/favorites/collection';
import {
  copyToFolder,
  type FolderEntry,
  moveToFolder,
  removeFromFolder,
  reorderFavorite,
  saveVideo,
  setMemo,
  shiftKeyOffset,
} from '../../src/favorites/favorite-operations';
import { FAVORITES_FORMAT } from '../../src/favorites/favorites-format';
import { createFavoritesStore, type EditResult } from '../../src/favorites/favorites-store';
import {
  createFolder,
  deleteFolder,
  renameFolder,
  reorderFolder,
} from '../../src/favorites/folder-operations';
import { applyFolderSelection } from '../../src/favorites/folder-selection';
import type { RecordIdentity } from '../../src/favorites/record-identity';
import { openCollection } from '../../src/storage/open-collection';
import { createFakeKeyValueStorage } from '../fakes/fake-key-value-storage';
import { buildSong } from '../support/build-song';
import { buildVideo, buildVideos } from '../videos/build-videos';
import { buildCollection, buildFavorites, buildFolders, buildUuid } from './build-collection';
import { SAMPLE_COLLECTION } from './sample-collection';
import { serializeCollection } from './seed-favorites';

const RUN_PARAMETERS = { seed: 48879, numRuns: 100 };

interface OperationInput {
  favoriteIndex: number;
  folderIndex: number;
  targetIndex: number;
  text: string;
}

interface OperationContext extends OperationInput {
  entry: FolderEntry;
  /** The favorite of `entry` and those after it. */
  favoriteIds: string[];
  folderId: string;
  identity: RecordIdentity;
}

type Operation = (
  collection: FavoritesCollection,
  context: OperationContext,
) => FavoritesCollection;

const OPERATIONS = {
  createFolder: (collection, { identity, text }) =>
    createFolder(collection, { ...identity, name: text }),
  renameFolder: (collection, { folderId, text }) => renameFolder(collection, folderId, text),
  deleteFolder: (collection, { folderId }) => deleteFolder(collection, folderId),
  reorderFolder: (collection, { folderId, targetIndex }) =>
    reorderFolder(collection, folderId, targetIndex),
  selectFolders: (collection, { favoriteIndex, folderId, entry, identity, targetIndex }) =>
    applyFolderSelection(collection, {
      song: buildSong({ number: String(favoriteIndex + 1) }),
      folderIds: [folderId, entry.folderId].slice(0, targetIndex),
      newFolders: [],
      favoriteIdentity: identity,
    }),
  removeFromFolder: (collection, { entry, favoriteIds }) =>
    removeFromFolder(collection, { ...entry, favoriteIds }),
  moveToFolder: (collection, { entry, favoriteIds, folderId }) =>
    moveToFolder(collection, { ...entry, favoriteIds }, folderId),
  copyToFolder: (collection, { favoriteIds, folderId }) =>
    copyToFolder(collection, favoriteIds, folderId),
  reorderFavorite: (collection, { entry, targetIndex }) =>
    reorderFavorite(collection, entry, targetIndex),
  saveVideo: (collection, { entry, identity }) =>
    saveVideo(collection, entry.favoriteId, buildVideo(identity.id)),
  shiftKeyOffset: (collection, { entry, targetIndex }) =>
    shiftKeyOffset(collection, entry.favoriteId, targetIndex - 4),
  setMemo: (collection, { entry, text }) => setMemo(collection, entry.favoriteId, text.repeat(5)),
  restoreBackup: () => SAMPLE_COLLECTION,
} satisfies Record<string, Operation>;

type OperationName = keyof typeof OPERATIONS;

const stepArbitrary = fc.record({
  operationName: fc.constantFrom(...(Object.keys(OPERATIONS) as OperationName[])),
  favoriteIndex: fc.nat(8),
  folderIndex: fc.nat(8),
  targetIndex: fc.nat(8),
  text: fc.oneof(
    fc.constantFrom('Duets', 'duets ', 'Ballads', '미분류'),
    fc.string({ unit: 'grapheme' }),
  ),
  /** If set, the edit that was saved at this index is undone after the step. */
  undoIndex: fc.option(fc.nat(20), { freq: 2 }),
});
const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 30, size: 'max' });
const collectionArbitrary = fc.constantFrom(
  buildCollection(),
  SAMPLE_COLLECTION,
  buildCollection({
    folders: buildFolders(48),
    favorites: buildFavorites(2, { savedVideos: buildVideos('abcd') }),
  }),
);

function applyStep(
  collection: FavoritesCollection,
  step: OperationInput & { operationName: OperationName },
  stepIndex: number,
): FavoritesCollection {
  const { folders, favorites } = collection;
  const folderId = folders[step.folderIndex % folders.length]?.id ?? '';
  const favorite = favorites[step.favoriteIndex % favorites.length];
  return OPERATIONS[step.operationName](collection, {
    ...step,
    folderId,
    entry: { favoriteId: favorite?.id ?? '', folderId: favorite?.folderIds[0] ?? folderId },
    favoriteIds: favorites.slice(step.favoriteIndex % favorites.length).map(({ id }) => id),
    identity: { id: buildUuid(`step ${stepIndex}`), createdAt: '2026-02-01T00:00:00Z' },
  });
}

function sortRecords({ folders, favorites }: FavoritesCollection): FavoritesCollection {
  return {
    folders: [...folders].sort((first, second) => first.id.localeCompare(second.id)),
    favorites: [...favorites].sort(compareFavorites),
  };
}

function expectUnique(values: string[]): void {
  expect([...new Set(values)]).toEqual(values);
}

function expectInvariants({ folders, favorites }: FavoritesCollection): void {
  expect(folders.length).toBeLessThanOrEqual(50);
  expect(folders.filter(folder => folder.isDefault)).toMatchObject([{ name: 'Unsorted' }]);
  expectUnique(folders.map(folder => folder.name.normalize('NFKC').toLowerCase()));
  expectUnique(favorites.map(favorite => favorite.songId));
  for (const favorite of favorites) {
    expect(favorite.folderIds).not.toHaveLength(0);
    expect(folders.map(folder => folder.id)).toEqual(expect.arrayContaining(favorite.folderIds));
    expect(Object.keys(favorite.folderSortOrders)).toEqual(favorite.folderIds);
    expect(favorite.savedVideos.length).toBeLessThanOrEqual(5);
  }
}

describe('random edit sequences', () => {
  it('keep the invariants and survive a storage round trip', async () => {
    const property = fc.asyncProperty(
      collectionArbitrary,
      stepsArbitrary,
      async (initial, steps) => {
        const storage = createFakeKeyValueStorage(serializeCollection(initial));
        const { getState } = createFavoritesStore(storage);
        await getState().loadCollection();
        const undoFunctions: (() => Promise<EditResult>)[] = [];

        for (const [stepIndex, step] of steps.entries()) {
          const result = await getState().applyEdit(current => applyStep(current, step, stepIndex));
          expect(result).not.toMatchObject({ errorCode: 'write_failed' });
          if (result.status === 'saved') {
            undoFunctions.push(result.undo);
          }
          if (step.undoIndex !== null) {
            await undoFunctions[step.undoIndex]?.();
          }
          expectInvariants(getState().collection);
        }

        const { collection, hasDamageNotice } = await openCollection(storage, FAVORITES_FORMAT);
        expect(hasDamageNotice).toBe(false);
        expect(sortRecords(collection)).toEqual(sortRecords(getState().collection));
      },
    );

    await fc.assert(property, RUN_PARAMETERS);
  });

  it('return to the initial collection when every edit is undone in reverse order', async () => {
    const property = fc.asyncProperty(
      collectionArbitrary,
      stepsArbitrary,
      async (initial, steps) => {
        const { getState } = createFavoritesStore(
          createFakeKeyValueStorage(serializeCollection(initial)),
        );
        await getState().loadCollection();
        const results = await Promise.all(
          steps.map((step, stepIndex) =>
            getState().applyEdit(current => applyStep(current, step, stepIndex)),
          ),
        );

        for (const result of results.reverse()) {
          await (result.status === 'saved' && result.undo());
        }

        expect(sortRecords(getState().collection)).toEqual(sortRecords(initial));
      },
    );

    await fc.assert(property, RUN_PARAMETERS);
  });
});
