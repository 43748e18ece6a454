import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { getErrorLog } from '../../logging/logger';
import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/Screen';
import { TextButton } from '../components/TextButton';
import { ToastHost } from '../components/ToastHost';
import { useShareText } from '../components/use-share-text';

/** Replaces the app after a rendering error. It can use no store, because none is mounted. */
export function ErrorScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  const shareText = useShareText();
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
          onPress={() => shareText(getErrorLog())}
        />
      </EmptyState>
      <ToastHost />
    </Screen>
  );
}
