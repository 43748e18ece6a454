import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { VoiceLocale } from '../../settings/settings';
import { SegmentedControl } from '../components/SegmentedControl';

/** Each language has its own name in both interfaces. */
const OPTIONS = [
  { value: 'ko-KR', label: '한국어' },
  { value: 'en-US', label: 'English' },
] as const;

interface VoiceLocaleSwitchProps {
  locale: VoiceLocale;
  onSelect: (locale: VoiceLocale) => void;
}

export function VoiceLocaleSwitch({ locale, onSelect }: VoiceLocaleSwitchProps): ReactNode {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      label={t('voice.language')}
      options={OPTIONS}
      selectedValue={locale}
      onSelect={onSelect}
    />
  );
}
