import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CardRow } from '../components/CardRow';
import { useAccountTask } from './use-account-task';
import { useBackupActions } from './use-backup-actions';

export function RestoreRow(): ReactNode {
  const { t } = useTranslation();
  const { isRunning, isBlocked } = useAccountTask('restore');
  const { startRestore } = useBackupActions();
  return (
    <CardRow
      icon={CloudDownload}
      title={t('account.restore.action')}
      detail={isRunning ? t('account.restore.running') : undefined}
      isBusy={isRunning}
      isDisabled={isBlocked}
      onPress={startRestore}
    />
  );
}
