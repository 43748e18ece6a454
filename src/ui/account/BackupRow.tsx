import { useIsFocused } from '@react-navigation/native';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useBackupStatus } from '../../backup/use-backup-status';
import { useDateFormatter } from '../../i18n/use-date-formatter';
import { CardRow } from '../components/CardRow';
import { useAccountTask } from './use-account-task';
import { useBackupActions } from './use-backup-actions';

export function BackupRow(): ReactNode {
  const { t } = useTranslation();
  const { formatDateAndTime } = useDateFormatter();
  const { state, createdAt } = useBackupStatus(useIsFocused());
  const { isRunning, isBlocked } = useAccountTask('backup');
  const { startBackup } = useBackupActions();

  const statusLines = [
    createdAt && t('account.backup.done', { time: formatDateAndTime(createdAt) }),
    t(`account.backup.${state === 'unknown' ? 'detail' : state}`),
  ];
  return (
    <CardRow
      icon={CloudUpload}
      title={t('account.backup.action')}
      detail={isRunning ? t('account.backup.running') : statusLines.filter(Boolean).join('\n')}
      isBusy={isRunning}
      isDisabled={isBlocked}
      onPress={startBackup}
    />
  );
}
