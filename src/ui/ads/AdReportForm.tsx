import Baby from 'lucide-react-native/icons/baby';
import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdReport } from '../../ads/ad-hooks';
import type { Ad, AdReportReason } from '../../services/ad-provider';
import { AppText } from '../components/AppText';
import { RowCard } from '../components/Card';
import { CardRow } from '../components/CardRow';
import { FieldError } from '../components/FieldError';
import { showToast } from '../components/show-toast';

const REASONS = [
  { reason: 'inappropriate', icon: Ban },
  { reason: 'age_inappropriate', icon: Baby },
  { reason: 'misleading', icon: TriangleAlert },
  { reason: 'other', icon: Ellipsis },
] as const;

/** App Review Guideline 2.5.18 requires the report, and the note on how an ad is targeted. */
export function AdReportForm({ ad, onReported }: { ad: Ad; onReported: () => void }): ReactNode {
  const { t } = useTranslation();
  const { mutate, isPending, isError, variables: selectedReason } = useAdReport(ad);

  function confirmReport(): void {
    onReported();
    showToast({ icon: CircleCheck, message: t('ads.report.sent') });
  }

  function sendReport(reason: AdReportReason): void {
    if (!isPending) {
      mutate(reason, { onSuccess: confirmReport });
    }
  }

  return (
    <>
      <RowCard>
        {REASONS.map(({ reason, icon }) => (
          <CardRow
            key={reason}
            icon={icon}
            title={t(`ads.report.reasons.${reason}`)}
            showsChevron={false}
            isBusy={isPending && reason === selectedReason}
            onPress={() => sendReport(reason)}
          />
        ))}
      </RowCard>
      {isError && <FieldError message={t('ads.report.failed')} />}
      <AppText variant="caption" color="textSecondary" isCentered>
        {t('ads.report.targeting')}
      </AppText>
    </>
  );
}
