import { useTranslation } from 'react-i18next';

import type { GetPrivacyPageData } from '../../api/generated/types.gen';
import { useServices } from '../../services/ServicesContext';
import type { LabeledAction } from '../components/labeled-action';
import { useOpenLink } from '../components/use-open-link';

export function usePrivacyPolicyAction(): LabeledAction {
  const { t, i18n } = useTranslation();
  const { apiClient } = useServices();
  const openLink = useOpenLink();
  const url = apiClient.buildUrl<GetPrivacyPageData>({
    url: '/privacy',
    query: { language: i18n.language === 'ko' ? 'ko' : 'en' },
  });
  return { label: t('settings.privacy.policy'), onPress: () => openLink(url) };
}
