import { useTranslation } from 'react-i18next';

import type { Ad } from '../../services/ad-provider';
import type { LabeledAction } from '../components/labeled-action';
import { useOpenLink } from '../components/use-open-link';
import { usePurchaseAction } from '../purchase/use-purchase-action';

export interface AdContent {
  headline: string;
  body: string | null;
  imageUrl: string | null;
  action: LabeledAction;
}

export function useAdContent(ad: Ad): AdContent {
  const { t } = useTranslation();
  const purchaseAdRemoval = usePurchaseAction('purchase');
  const openLink = useOpenLink();

  if (ad.kind === 'remove_ads_promotion') {
    return {
      headline: t('ads.promotion.headline'),
      body: t('ads.promotion.body'),
      imageUrl: null,
      action: { label: t('ads.removeAds'), onPress: purchaseAdRemoval },
    };
  }
  const { headline, body, imageUrl, actionLabel, linkUrl } = ad.campaign;
  return {
    headline,
    body,
    imageUrl,
    action: { label: actionLabel ?? t('ads.learnMore'), onPress: () => openLink(linkUrl) },
  };
}
