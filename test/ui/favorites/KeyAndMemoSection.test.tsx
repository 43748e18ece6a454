import { fireEvent, screen } from '@testing-library/react-native';

import type { Favorite } from '../../../src/favorites/collection';
import { KeyAndMemoSection } from '../../../src/ui/favorites/KeyAndMemoSection';
import { buildCollection, buildFavorite } from '../../favorites/build-collection';
import { buildSong } from '../../support/build-song';
import type { TestEnvironment } from '../../support/create-test-environment';
import { readStoredCollection } from '../../support/read-stored-collection';
import {
  openSong,
  pressButton,
  renderApp,
  renderWithProviders,
  typeText,
  waitUntilIdle,
} from '../../support/render-app';
import { createFavoritesEnvironment } from './render-favorites';

async function renderSection(overrides: Partial<Favorite> = {}): Promise<TestEnvironment> {
  const collection = buildCollection({ favorites: [buildFavorite(overrides)] });
  return renderWithProviders(
    <KeyAndMemoSection song={buildSong()} />,
    await createFavoritesEnvironment({ collection }),
  );
}

describe('KeyAndMemoSection', () => {
  it('is absent for a song that is not a favorite', async () => {
    await renderWithProviders(<KeyAndMemoSection song={buildSong()} />);

    expect(screen.queryByText('My key and memo')).toBeNull();
  });

  it('stores a lowered key', async () => {
    const environment = await renderSection();

    await pressButton('Lower the key');
    await pressButton('Lower the key');

    expect((await readStoredCollection(environment)).favorites).toMatchObject([{ keyOffset: -2 }]);
  });

  it('disables raising the key at +6', async () => {
    await renderSection({ keyOffset: 6 });

    expect(screen.getByRole('button', { name: 'Raise the key' })).toBeDisabled();
  });

  it('stores a memo that is never submitted', async () => {
    const environment = await renderSection();

    fireEvent.changeText(screen.getByLabelText('Memo'), '2절 생략');
    screen.unmount();
    await waitUntilIdle();

    expect((await readStoredCollection(environment)).favorites).toMatchObject([
      { memo: '2절 생략' },
    ]);
  });

  it('retries a failed memo write when the field loses focus', async () => {
    const environment = await renderSection();
    environment.services.keyValueStorage.failWrites();
    await typeText('Memo', '2절 생략');
    environment.services.keyValueStorage.restoreWrites();

    fireEvent(screen.getByLabelText('Memo'), 'blur');
    await waitUntilIdle();

    expect((await readStoredCollection(environment)).favorites).toMatchObject([
      { memo: '2절 생략' },
    ]);
  });

  it('keeps a memo that was edited on a second screen of the same song', async () => {
    const environment = await renderApp();
    await openSong('밤편지');
    await pressButton('Add to favorites');
    await pressButton('Save');
    await pressButton('아이유 · IU');
    await openSong('밤편지');
    await typeText('Memo', '2절 생략');
    await pressButton('Back');
    await pressButton('Back');

    fireEvent(screen.getByLabelText('Memo'), 'blur');
    await waitUntilIdle();

    expect((await readStoredCollection(environment)).favorites).toMatchObject([
      { memo: '2절 생략' },
    ]);
  });

  it('says when the memo exceeds the limit', async () => {
    await renderSection();

    await typeText('Memo', '가'.repeat(101));

    expect(screen.getByRole('alert')).toHaveTextContent('Only the first 100 characters are saved.');
  });
});
