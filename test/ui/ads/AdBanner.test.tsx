import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { AdBanner } from '../../../src/ui/ads/AdBanner';
import { addFakeAdRoutes, MICROPHONE_CAMPAIGN } from '../../fakes/fake-ad-routes';
import { createErrorResponse } from '../../fakes/fake-api';
import { createTestEnvironment } from '../../support/create-test-environment';
import {
  changeConnection,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  renderWithProviders,
  restartApp,
} from '../../support/render-app';

const PROMOTION_LABEL = 'AD, Sing without ads, Remove ads';
const CAMPAIGN_LABEL = 'AD, Wireless microphones, Learn more';

async function renderCampaignBanner() {
  const environment = createTestEnvironment();
  const reports = addFakeAdRoutes(environment.api, [MICROPHONE_CAMPAIGN]);
  await renderWithProviders(<AdBanner />, environment);
  return { api: environment.api, reports };
}

it.each(['Charts', 'Search'])('shows on the %s tab', async tabName => {
  await renderApp();

  await openTab(tabName);

  expect(screen.getByRole('button', { name: PROMOTION_LABEL })).toBeOnTheScreen();
});

it("opens a campaign's link", async () => {
  await renderCampaignBanner();

  await pressControl('link', CAMPAIGN_LABEL);

  expect(Linking.openURL).toHaveBeenCalledWith('https://shop.test/microphones');
});

it('reports a link that cannot be opened', async () => {
  await renderCampaignBanner();
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No activity handles the URL'));

  await pressControl('link', CAMPAIGN_LABEL);

  expect(screen.getByText("Couldn't open the link")).toBeOnTheScreen();
});

it('is absent when the ad fails to load', async () => {
  const environment = createTestEnvironment();
  environment.api.addRoute('GET', '/ads', () => createErrorResponse(500, 'internal_error'));

  await renderWithProviders(<AdBanner />, environment);

  expect(screen.queryByTestId('ad-banner')).toBeNull();
});

it('disappears when the connection drops', async () => {
  const environment = await renderWithProviders(<AdBanner />);

  await changeConnection(environment, false);

  expect(screen.queryByTestId('ad-banner')).toBeNull();
});

it('appears when the connection returns', async () => {
  const environment = createTestEnvironment();
  environment.setOnline(false);
  await renderWithProviders(<AdBanner />, environment);

  await changeConnection(environment, true);

  expect(screen.getByTestId('ad-banner')).toBeOnTheScreen();
});

it('disappears after the purchase that its promotion starts', async () => {
  await renderWithProviders(<AdBanner />);

  await pressButton(PROMOTION_LABEL);

  expect(screen.queryByTestId('ad-banner')).toBeNull();
});

it('is not loaded at the launch after a purchase', async () => {
  const environment = await renderApp();
  await pressButton(PROMOTION_LABEL);
  const loadBanner = jest.spyOn(environment.services.adProvider, 'loadBanner');

  await restartApp(environment);

  expect(loadBanner).not.toHaveBeenCalled();
});

describe('a report', () => {
  async function reportAd(): Promise<void> {
    await pressButton('Report this ad');
    await pressButton('Misleading or a scam');
  }

  it('sends the campaign and the reason', async () => {
    const { reports } = await renderCampaignBanner();

    await reportAd();

    expect(reports).toEqual([{ campaignId: 'microphone', reason: 'misleading' }]);
  });

  it.each([204, 404])('replaces the campaign after status %d', async status => {
    const { api } = await renderCampaignBanner();
    api.addRoute('POST', '/ads/reports', () => new Response(null, { status }));

    await reportAd();

    expect(screen.getByRole('button', { name: PROMOTION_LABEL })).toBeOnTheScreen();
  });

  it('says when it was not sent', async () => {
    const { api } = await renderCampaignBanner();
    api.setReachable(false);

    await reportAd();

    expect(screen.getByText("Couldn't send your report. Try again.")).toBeOnTheScreen();
  });
});
