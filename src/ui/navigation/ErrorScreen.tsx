import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';

import { getErrorLog, logError } from '../../logging/logger';
import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/Screen';
import { TextButton } from '../components/TextButton';

/** Replaces the navigator after a rendering error. */
export function ErrorScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon={TriangleAlert}
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={{ label: t('common.tryAgain'), onPress: resetErrorBoundary }}
      >
        <TextButton
          label={t('common.crash.shareDetails')}
          onPress={() => Share.share({ message: getErrorLog() }).catch(logError)}
        />
      </EmptyState>
    </Screen>
  );
}
