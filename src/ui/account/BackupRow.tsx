import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Star from 'lucide-react-native/icons/star';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BackupMeta } from '../../api/generated/types.gen';
import { useBackupClient } from '../../backup/use-backup-client';
import { useDateFormatter } from '../../i18n/use-date-formatter';
import { useSettings } from '../../settings/SettingsProvider';
import { AppText } from '../components/AppText';
import { CardRow } from '../components/CardRow';
import { ConfirmSheet } from '../components/ConfirmSheet';
import { showToast } from '../components/show-toast';
import { BackupComparison } from './BackupComparison';
import { useAccountTask } from './use-account-task';

export function BackupRow(): ReactNode {
  const { t } = useTranslation();
  const { formatDateAndTime } = useDateFormatter();
  const backupClient = useBackupClient();
  const lastBackupAt = useSettings(settings => settings.lastBackupAt);
  const { isRunning, startTask } = useAccountTask('backup');
  const [backupToConfirm, setBackupToConfirm] = useState<BackupMeta>();

  function describeBackup(createdAt: string): string {
    return t('account.backup.done', { time: formatDateAndTime(createdAt) });
  }

  function startBackup(confirmedBackup?: BackupMeta): void {
    setBackupToConfirm(undefined);
    startTask(async () => {
      const result = await backupClient.uploadBackup(confirmedBackup);
      switch (result.status) {
        case 'confirmation_required':
          return setBackupToConfirm(result.backup);
        case 'no_favorites':
          return showToast({ message: t('account.backup.noFavorites'), icon: Star });
        case 'uploaded':
          return showToast({ message: describeBackup(result.createdAt), icon: CircleCheck });
      }
    });
  }

  const idleDetail = lastBackupAt ? describeBackup(lastBackupAt) : t('account.backup.detail');
  return (
    <>
      <CardRow
        icon={CloudUpload}
        title={t('account.backup.action')}
        detail={isRunning ? t('account.backup.running') : idleDetail}
        isBusy={isRunning}
        onPress={() => startBackup()}
      />
      <ConfirmSheet
        isVisible={backupToConfirm !== undefined}
        title={t('account.backup.confirmTitle')}
        confirmLabel={t('account.backup.confirm')}
        isDestructive
        onConfirm={() => startBackup(backupToConfirm)}
        onClose={() => setBackupToConfirm(undefined)}
      >
        {backupToConfirm && <BackupComparison backup={backupToConfirm} replacedCopy="backup" />}
        <AppText color="textSecondary">{t('account.backup.confirmMessage')}</AppText>
      </ConfirmSheet>
    </>
  );
}
