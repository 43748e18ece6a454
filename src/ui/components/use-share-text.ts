import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';

import { logError } from '../../logging/logger';
import { useServices } from '../../services/ServicesContext';
import { showToast } from './show-toast';

/** Returns a function that opens the share sheet, and reports a failure in a toast. */
export function useShareText(): (text: string) => Promise<void> {
  const { t } = useTranslation();
  const { shareSheet } = useServices();
  return text =>
    shareSheet.shareText(text).catch((error: unknown) => {
      logError(error);
      showToast({ icon: CircleAlert, message: t('common.shareFailed') });
    });
}
