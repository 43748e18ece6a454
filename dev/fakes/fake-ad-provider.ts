import type { Ad, AdLanguage, AdProvider } from '../../src/services/ad-provider';

const SAMPLE_CAMPAIGN_TEXTS = {
  en: {
    headline: 'Encore Karaoke: 3 songs free',
    body: 'Show this screen at the counter on any weekday before 6 PM.',
    actionLabel: 'Find a room',
  },
  ko: {
    headline: '앙코르 코인노래방 3곡 무료',
    body: '평일 오후 6시 전에 카운터에서 이 화면을 보여 주세요.',
    actionLabel: '매장 찾기',
  },
};

function createFakeAdProvider(loadAd: (language: AdLanguage) => Promise<Ad>): AdProvider {
  return { loadBanner: loadAd, loadInterstitial: loadAd, reportAd: async () => {} };
}

export const placeholderAdProvider = createFakeAdProvider(async () => ({
  kind: 'remove_ads_promotion',
}));

export const sampleCampaignAdProvider = createFakeAdProvider(async language => ({
  kind: 'campaign',
  campaign: {
    id: 'sample',
    linkUrl: 'https://example.com/',
    imageUrl: null,
    ...SAMPLE_CAMPAIGN_TEXTS[language],
  },
}));

export const failingAdProvider = createFakeAdProvider(() =>
  Promise.reject(new Error('failingAdProvider rejects every request')),
);
