import { act, screen } from '@testing-library/react-native';

import type { FavoritesCollection } from '../../../src/favorites/collection';
import { useFavoritesStore } from '../../../src/favorites/FavoritesProvider';
import { AccountOverlays } from '../../../src/ui/account/AccountOverlays';
import { AccountSection } from '../../../src/ui/account/AccountSection';
import { createAccountFixture, EMAIL } from '../../account/create-account-fixture';
import { buildCollectionOfSize } from '../../backup/create-backup-fixture';
import { writeCollection } from '../../favorites/seed-favorites';
import { createTestEnvironment, type TestEnvironment } from '../../support/create-test-environment';
import {
  pressButton,
  renderWithProviders,
  typeText,
  waitUntilIdle,
} from '../../support/render-app';

export const BACKUP_BUTTON = /^Back up now/;

let favoritesStore: ReturnType<typeof useFavoritesStore>;

function AccountScreen() {
  favoritesStore = useFavoritesStore();
  return (
    <>
      <AccountSection />
      <AccountOverlays />
    </>
  );
}

/** Edits the favorites as another screen would. */
export async function setFavorites(collection: FavoritesCollection): Promise<void> {
  await act(() => favoritesStore.getState().applyEdit(() => collection));
  await waitUntilIdle();
}

export async function restartAccountSection(environment: TestEnvironment): Promise<void> {
  screen.unmount();
  await renderWithProviders(<AccountScreen />, environment);
}

export function getBackupRow() {
  return screen.getByRole('button', { name: BACKUP_BUTTON });
}

export async function renderAccountSection({
  isSignedIn = true,
  favoriteCount = 2,
  deviceLocale = 'en-US',
} = {}): Promise<TestEnvironment> {
  jest.setSystemTime(new Date(2027, 0, 9, 21, 12));
  const environment = createTestEnvironment({ deviceLocale });
  await writeCollection(environment.services.keyValueStorage, buildCollectionOfSize(favoriteCount));
  if (isSignedIn) {
    const { signIn } = await createAccountFixture(environment);
    await Promise.all([signIn(), waitUntilIdle()]);
  }
  return renderWithProviders(<AccountScreen />, environment);
}

export async function submitEmail(email = EMAIL): Promise<void> {
  await typeText('Email', email);
  await pressButton('Send code');
}

export function enterCode(code: string): Promise<void> {
  return typeText('6-digit code', code);
}

export async function completeSignIn({ accounts }: TestEnvironment, email = EMAIL): Promise<void> {
  await submitEmail(email);
  await enterCode(accounts.getLatestCode());
}
