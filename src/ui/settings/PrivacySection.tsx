import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import ExternalLink from 'lucide-react-native/icons/external-link';
import FileText from 'lucide-react-native/icons/file-text';
import Mic from 'lucide-react-native/icons/mic';
import Play from 'lucide-react-native/icons/play';
import Receipt from 'lucide-react-native/icons/receipt-text';
import Search from 'lucide-react-native/icons/search';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '../components/Card';
import { CardRow } from '../components/CardRow';
import { Section } from '../components/Section';
import { Sheet } from '../components/Sheet';
import { colors } from '../theme/colors';
import { usePrivacyPolicyAction } from './use-privacy-policy-action';

const TOPICS = [
  { name: 'search', icon: Search },
  { name: 'backup', icon: CloudUpload },
  { name: 'videos', icon: Play },
  { name: 'voice', icon: Mic },
  { name: 'purchase', icon: Receipt },
] as const;

export function PrivacySection(): ReactNode {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const privacyPolicy = usePrivacyPolicyAction();
  return (
    <Section title={t('settings.privacy.heading')}>
      <RowCard>
        <CardRow
          icon={ShieldCheck}
          title={t('settings.privacy.title')}
          onPress={() => setIsSheetVisible(true)}
        />
        <CardRow
          icon={FileText}
          title={privacyPolicy.label}
          showsChevron={false}
          onPress={privacyPolicy.onPress}
        >
          <ExternalLink size={18} color={colors.textSecondary} />
        </CardRow>
      </RowCard>
      <Sheet
        isVisible={isSheetVisible}
        title={t('settings.privacy.title')}
        subtitle={t('settings.privacy.summary')}
        onClose={() => setIsSheetVisible(false)}
      >
        <RowCard>
          {TOPICS.map(({ name, icon }) => (
            <CardRow
              key={name}
              icon={icon}
              title={t(`settings.privacy.${name}.title`)}
              detail={t(`settings.privacy.${name}.detail`)}
            />
          ))}
        </RowCard>
      </Sheet>
    </Section>
  );
}
