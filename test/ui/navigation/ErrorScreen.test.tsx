import { screen } from '@testing-library/react-native';

import { AppText } from '../../../src/ui/components/AppText';
import { createTestEnvironment } from '../../support/create-test-environment';
import { pressButton, renderWithProviders } from '../../support/render-app';

beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation();
});

async function renderFailingScreen() {
  const FailingScreen = jest.fn().mockImplementation(() => {
    throw new Error('Rendering failed');
  });
  const { services } = await renderWithProviders(<FailingScreen />);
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
