import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { logError } from '../../logging/logger';
import { showToast } from './show-toast';

/** Returns a function that opens `url` outside the app, and reports a failure in a toast. */
export function useOpenLink(): (url: string) => Promise<void> {
  const { t } = useTranslation();
  return async url => {
    try {
      await Linking.openURL(url);
    } catch (error) {
      logError(error);
      showToast({ message: t('common.linkFailed'), icon: TriangleAlert });
    }
  };
}
