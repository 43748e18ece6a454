import { screen } from '@testing-library/react-native';

import { AppText } from '../../../src/ui/components/AppText';
import { readOpenScreen, writeOpenScreen } from '../../../src/ui/navigation/open-screen';
import { createTestEnvironment } from '../../support/create-test-environment';
import { pressButton, renderWithProviders } from '../../support/render-app';

beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation();
});

async function renderFailingScreen(environment = createTestEnvironment()) {
  const FailingScreen = jest.fn().mockImplementation(() => {
    throw new Error('Rendering failed');
  });
  const { services } = await renderWithProviders(<FailingScreen />, environment);
  return { FailingScreen, services };
}

it('replaces a screen that throws', async () => {
  await renderFailingScreen();

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

it('replaces the app when a provider throws', async () => {
  const environment = createTestEnvironment();
  environment.services.billingClient.subscribe.mockImplementation(() => {
    throw new Error('The billing module is missing');
  });

  await renderWithProviders(null, environment);

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

it('renders the screen again on Try again', async () => {
  const { FailingScreen } = await renderFailingScreen();
  FailingScreen.mockImplementation(() => <AppText>Recovered</AppText>);

  await pressButton('Try again');

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});

it('shares the logged error', async () => {
  const { services } = await renderFailingScreen();

  await pressButton('Share error details');

  expect(services.shareSheet.shareText).toHaveBeenCalledWith(
    expect.stringContaining('Rendering failed'),
  );
});

it('forgets the open screen, so that a relaunch does not fail on it again', async () => {
  const environment = createTestEnvironment();
  const storage = environment.services.keyValueStorage;
  await writeOpenScreen(storage, { routes: [{ name: 'Main' }, { name: 'Queue' }] });

  await renderFailingScreen(environment);

  expect(await readOpenScreen(storage)).toBeUndefined();
});
