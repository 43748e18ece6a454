import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BackupMeta } from '../../api/generated/types.gen';
import { useBackupClient } from '../../backup/use-backup-client';
import { CardRow } from '../components/CardRow';
import { ConfirmSheet } from '../components/ConfirmSheet';
import { showToast } from '../components/show-toast';
import { useEditFeedback } from '../favorites/use-collection-edit';
import { BackupComparison } from './BackupComparison';
import { useAccountTask } from './use-account-task';

export function RestoreRow(): ReactNode {
  const { t } = useTranslation();
  const backupClient = useBackupClient();
  const showEditResult = useEditFeedback();
  const { isRunning, startTask } = useAccountTask('restore');
  const [backupToConfirm, setBackupToConfirm] = useState<BackupMeta>();

  function startRestore(confirmedBackup?: BackupMeta): void {
    setBackupToConfirm(undefined);
    startTask(async () => {
      const result = await backupClient.restoreBackup(confirmedBackup);
      switch (result.status) {
        case 'confirmation_required':
          return setBackupToConfirm(result.backup);
        case 'not_found':
          return showToast({ message: t('account.restore.notFound'), icon: CloudOff });
        case 'newer_version':
          return showToast({ message: t('account.restore.newerVersion'), icon: TriangleAlert });
        default:
          return showEditResult(result, t('account.restore.done'));
      }
    });
  }

  return (
    <>
      <CardRow
        icon={CloudDownload}
        title={t('account.restore.action')}
        detail={isRunning ? t('account.restore.running') : undefined}
        isBusy={isRunning}
        onPress={() => startRestore()}
      />
      <ConfirmSheet
        isVisible={backupToConfirm !== undefined}
        title={t('account.restore.confirmTitle', {
          songs: t('common.songCount', { count: backupToConfirm?.favorites ?? 0 }),
          folders: t('favorites.folderCount', { count: backupToConfirm?.folders ?? 0 }),
        })}
        confirmLabel={t('account.restore.confirm')}
        onConfirm={() => startRestore(backupToConfirm)}
        onClose={() => setBackupToConfirm(undefined)}
      >
        {backupToConfirm && <BackupComparison backup={backupToConfirm} replacedCopy="phone" />}
      </ConfirmSheet>
    </>
  );
}
