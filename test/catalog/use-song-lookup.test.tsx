import { useSongLookup } from '../../src/catalog/use-songs';
import { createTestEnvironment, type TestEnvironment } from '../support/create-test-environment';
import { renderWithProviders } from '../support/render-app';
import { buildSongs } from './catalog-fixture';
import { screen } from '@testing-library/react-native';

/** Returns, for each distinct lookup that one launch provides, the title of `songId`. */
async function collectLookupTitles(environment: TestEnvironment, songId: string) {
  const lookups = new Set<ReturnType<typeof useSongLookup>>();
  function LookupConsumer(): null {
    lookups.add(useSongLookup());
    return null;
  }
  await renderWithProviders(<LookupConsumer />, environment);
  screen.unmount();
  return [...lookups]
    .filter(lookup => lookup !== null)
    .map(lookup => lookup.findSong(songId)?.title);
}

describe('useSongLookup', () => {
  it('provides no lookup for an incomplete catalog', async () => {
    const environment = createTestEnvironment({ songs: buildSongs(5), pageSize: 2 });
    environment.services.keyValueStorage.failWrites(2);

    expect(await collectLookupTitles(environment, 'tj-200')).toEqual([]);
    expect(environment.services.keyValueStorage.values.has('cache/catalog/manifest')).toBe(true);
  });

  it('provides one lookup for a launch that finds no change', async () => {
    const environment = createTestEnvironment({ songs: buildSongs(5) });
    await collectLookupTitles(environment, 'tj-1000');

    expect(await collectLookupTitles(environment, 'tj-1000')).toEqual(['사랑했지만']);
  });
});
