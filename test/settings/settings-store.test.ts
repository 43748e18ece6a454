import { loadSettingsStore } from '../../src/settings/settings-store';
import { readDamagedData } from '../../src/storage/damaged-data';
import { createFakeKeyValueStorage } from '../fakes/fake-key-value-storage';

it('keeps the valid fields beside an invalid one', async () => {
  const settings = JSON.stringify({
    schemaVersion: 1,
    value: { textScale: 'XL', adsRemoved: true },
  });

  const store = await loadSettingsStore(createFakeKeyValueStorage({ settings }), jest.fn());

  expect(store.getState()).toMatchObject({ textScale: 'M', adsRemoved: true });
});

it('stores both of two simultaneous updates', async () => {
  const storage = createFakeKeyValueStorage();
  const { updateSettings } = (await loadSettingsStore(storage, jest.fn())).getState();

  await Promise.all([updateSettings({ textScale: 'L' }), updateSettings({ selectedBrand: 'KY' })]);

  const reloadedStore = await loadSettingsStore(storage, jest.fn());
  expect(reloadedStore.getState()).toMatchObject({ textScale: 'L', selectedBrand: 'KY' });
});

it.each([
  [69, 69],
  [69.5, null],
  [128, null],
  [undefined, null],
])('reads a stored highestNote of %s as %s', async (highestNote, expectedNote) => {
  const settings = JSON.stringify({ schemaVersion: 2, value: { highestNote } });

  const store = await loadSettingsStore(createFakeKeyValueStorage({ settings }), jest.fn());

  expect(store.getState().highestNote).toBe(expectedNote);
});

it('keeps the stored settings when the read at launch failed', async () => {
  const settings = JSON.stringify({ schemaVersion: 1, value: { selectedBrand: 'KY' } });
  const storage = createFakeKeyValueStorage({ settings });
  jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('database is locked'));
  const store = await loadSettingsStore(storage, jest.fn());

  await store.getState().updateSettings({ textScale: 'L' });

  const reloadedStore = await loadSettingsStore(storage, jest.fn());
  expect(reloadedStore.getState()).toMatchObject({ textScale: 'L', selectedBrand: 'KY' });
});

it('keeps a copy of damaged settings when it replaces them', async () => {
  const storage = createFakeKeyValueStorage({ settings: '{"schemaVersion":1,"val' });
  const store = await loadSettingsStore(storage, jest.fn());

  await store.getState().updateSettings({ textScale: 'L' });

  expect(await readDamagedData(storage)).toEqual([
    expect.stringContaining('{"schemaVersion":1,"val'),
  ]);
});

it('does not overwrite the settings of a later release', async () => {
  const settings = JSON.stringify({ schemaVersion: 99, value: { textScale: 'XL' } });
  const storage = createFakeKeyValueStorage({ settings });
  const store = await loadSettingsStore(storage, jest.fn());

  await store.getState().updateSettings({ textScale: 'L' });

  expect(Object.fromEntries(storage.values)).toEqual({ settings });
});
