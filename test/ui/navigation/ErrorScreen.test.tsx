import { screen } from '@testing-library/react-native';
import { Share } from 'react-native';

import { AppText } from '../../../src/ui/components/AppText';
import { pressButton, renderWithProviders } from '../../support/render-app';

async function renderFailingScreen() {
  jest.spyOn(console, 'error').mockImplementation();
  const FailingScreen = jest.fn().mockImplementation(() => {
    throw new Error('Rendering failed');
  });
  await renderWithProviders(<FailingScreen />);
  return FailingScreen;
}

it('replaces a screen that throws', async () => {
  await renderFailingScreen();

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

it('renders the screen again on Try again', async () => {
  const FailingScreen = await renderFailingScreen();
  FailingScreen.mockImplementation(() => <AppText>Recovered</AppText>);

  await pressButton('Try again');

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});

it('shares the logged error', async () => {
  const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await renderFailingScreen();

  await pressButton('Share error details');

  expect(shareSpy).toHaveBeenCalledWith({ message: expect.stringContaining('Rendering failed') });
});
