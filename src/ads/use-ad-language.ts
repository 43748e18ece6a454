import { useTranslation } from 'react-i18next';

import type { AdLanguage } from '../services/ad-provider';

export function useAdLanguage(): AdLanguage {
  return useTranslation().i18n.language === 'ko' ? 'ko' : 'en';
}
