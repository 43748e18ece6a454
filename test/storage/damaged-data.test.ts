import { readDamagedData, removeDamagedData } from '../../src/storage/damaged-data';
import { createFakeKeyValueStorage } from '../fakes/fake-key-value-storage';

const VALUES = { settings: '{}', 'damaged/2/settings': '{', 'recovery/1/favorites/folders': '[' };

it('reads the damaged copies and those of release 1.0.0', async () => {
  expect(await readDamagedData(createFakeKeyValueStorage(VALUES))).toEqual([
    'damaged/2/settings\n{\n\nrecovery/1/favorites/folders\n[',
  ]);
});

it('divides a long text into parts between its characters', async () => {
  const storage = createFakeKeyValueStorage({ 'damaged/10': '🎤'.repeat(100_000) });

  expect(await readDamagedData(storage)).toEqual([
    `damaged/10\n${'🎤'.repeat(99_989)}`,
    '🎤'.repeat(11),
  ]);
});

it('removes nothing but the copies', async () => {
  const storage = createFakeKeyValueStorage(VALUES);

  await removeDamagedData(storage);

  expect(Object.fromEntries(storage.values)).toEqual({ settings: '{}' });
});
