import { screen } from '@testing-library/react-native';
import { useState, type ReactNode } from 'react';

import { useVideoPlayAds } from '../../../src/ads/InterstitialProvider';
import { InterstitialAd } from '../../../src/ui/ads/InterstitialAd';
import { Button } from '../../../src/ui/components/Button';
import { createTestEnvironment, type TestEnvironment } from '../../support/create-test-environment';
import { changeConnection, pressButton, renderWithProviders } from '../../support/render-app';

const HEADLINE = 'Sing without ads';

function MinimalPlayer({ onBack }: { onBack: () => void }): ReactNode {
  const { recordPlay } = useVideoPlayAds();
  return (
    <>
      <Button label="Play" onPress={recordPlay} />
      <Button label="Back" onPress={onBack} />
    </>
  );
}

function PlayerWithInterstitial(): ReactNode {
  const [isPlayerOpen, setIsPlayerOpen] = useState(true);
  return (
    <>
      {isPlayerOpen && <MinimalPlayer onBack={() => setIsPlayerOpen(false)} />}
      <InterstitialAd />
    </>
  );
}

async function playFiveVideos(environment = createTestEnvironment()): Promise<TestEnvironment> {
  await renderWithProviders(<PlayerWithInterstitial />, environment);
  for (let playIndex = 0; playIndex < 5; playIndex++) {
    await pressButton('Play');
  }
  return environment;
}

it('shows on leaving the Player after five plays', async () => {
  await playFiveVideos();

  await pressButton('Back');

  expect(screen.getByText(HEADLINE)).toBeOnTheScreen();
});

it('closes with its close button', async () => {
  await playFiveVideos();
  await pressButton('Back');

  await pressButton('Close ad');

  expect(screen.queryByText(HEADLINE)).toBeNull();
});

it('starts the purchase from the promotion', async () => {
  await playFiveVideos();
  await pressButton('Back');

  await pressButton('Remove ads');

  expect(screen.getByText('Ads removed. Thank you!')).toBeOnTheScreen();
});

it('does not show offline', async () => {
  const environment = await playFiveVideos();
  await changeConnection(environment, false);

  await pressButton('Back');

  expect(screen.queryByText(HEADLINE)).toBeNull();
});

it('does not appear when the connection returns', async () => {
  const environment = await playFiveVideos();
  await changeConnection(environment, false);
  await pressButton('Back');

  await changeConnection(environment, true);

  expect(screen.queryByText(HEADLINE)).toBeNull();
});

it('does not show once ads are removed', async () => {
  const environment = createTestEnvironment();
  environment.services.billingClient.setStatus('purchased');
  await playFiveVideos(environment);

  await pressButton('Back');

  expect(screen.queryByText(HEADLINE)).toBeNull();
});

it('closes once it is reported', async () => {
  await playFiveVideos();
  await pressButton('Back');

  await pressButton('Report this ad');
  await pressButton('Something else');

  expect(screen.queryByRole('button', { name: 'Close ad' })).toBeNull();
});
