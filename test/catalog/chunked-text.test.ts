import { createTextWriter, readText } from '../../src/catalog/chunked-text';
import { createFakeKeyValueStorage } from '../fakes/fake-key-value-storage';

it.each([
  ['three-byte characters', '뷁'.repeat(700_000)],
  ['a surrogate pair at the chunk boundary', `a${'🎤'.repeat(200_000)}`],
])('reads back a long text with %s from UTF-8 storage', async (_description, text) => {
  const storage = createFakeKeyValueStorage();
  const writer = createTextWriter(storage, 'texts/');

  const reference = await writer.writeText('long', text);
  await writer.flushWrites();
  storage.values.forEach((value, key) => storage.values.set(key, Buffer.from(value).toString()));

  expect(await readText(storage, reference)).toBe(text);
});
