import { screen } from '@testing-library/react-native';

import { DamagedDataCard } from '../../../src/ui/settings/DamagedDataCard';
import { createTestEnvironment } from '../../support/create-test-environment';
import { pressButton, renderWithProviders } from '../../support/render-app';

const KEY = 'recovery/2027-01-10T00:00:00.000Z/favorites/folders';

async function openDamagedData(text = '{"schemaVersion":1,"val') {
  const environment = createTestEnvironment();
  environment.setOnline(false);
  await environment.services.keyValueStorage.setItem(KEY, text);
  await renderWithProviders(<DamagedDataCard />, environment);
  await pressButton(/^Damaged data/);
  return environment.services;
}

it('is absent while nothing is damaged', async () => {
  await renderWithProviders(<DamagedDataCard />);

  expect(screen.queryByText('Damaged data')).toBeNull();
});

it('shares the damaged text', async () => {
  const { shareSheet } = await openDamagedData();

  await pressButton('Share as text');

  expect(shareSheet.shareText).toHaveBeenCalledWith(`${KEY}\n{"schemaVersion":1,"val`);
});

it('shares a long text in parts', async () => {
  const text = '곡'.repeat(150_000);
  const { shareSheet } = await openDamagedData(text);

  await pressButton('Share part 1 of 2');
  await pressButton('Share part 2 of 2');

  expect(shareSheet.shareText.mock.calls.join('')).toBe(`${KEY}\n${text}`);
});

it('keeps the data if its deletion is cancelled', async () => {
  const { keyValueStorage } = await openDamagedData();
  await pressButton('Delete damaged data');

  await pressButton('Cancel');

  expect(keyValueStorage.values.has(KEY)).toBe(true);
});

it('disappears once the deletion is confirmed', async () => {
  await openDamagedData();
  await pressButton('Delete damaged data');

  await pressButton('Delete damaged data');

  expect(screen.queryByText('Damaged data')).toBeNull();
});

it('reports a failed deletion', async () => {
  const { keyValueStorage } = await openDamagedData();
  keyValueStorage.killAfterWrites(0);
  await pressButton('Delete damaged data');

  await pressButton('Delete damaged data');

  expect(screen.getByText("Couldn't delete the damaged data")).toBeOnTheScreen();
});
