import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Star from 'lucide-react-native/icons/star';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import type { BackupResult } from '../../backup/backup-client';
import type { ReviewDecision } from '../../backup/backup-review';
import { useBackupStore } from '../../backup/BackupProvider';
import { useDateFormatter } from '../../i18n/use-date-formatter';
import { showToast } from '../components/show-toast';
import { useEditFeedback } from '../favorites/use-collection-edit';
import { useAccountTask } from './use-account-task';

const REFUSALS = {
  no_favorites: { messageKey: 'account.backup.noFavorites', icon: Star },
  not_found: { messageKey: 'account.restore.notFound', icon: CloudOff },
  newer_version: { messageKey: 'account.restore.newerVersion', icon: TriangleAlert },
  unreadable: { messageKey: 'account.backup.unreadable', icon: TriangleAlert },
} as const;

interface BackupActions {
  startBackup: (decision?: ReviewDecision) => void;
  startRestore: (decision?: ReviewDecision) => void;
  /** Opens the sheet of a question, and shows any other result in a toast. */
  showResult: (result: BackupResult) => void;
}

export function useBackupActions(): BackupActions {
  const { t } = useTranslation();
  const { formatDateAndTime } = useDateFormatter();
  const backupStore = useBackupStore();
  const showEditResult = useEditFeedback();
  const backupTask = useAccountTask('backup');
  const restoreTask = useAccountTask('restore');
  const { client } = backupStore.getState();

  function showResult(result: BackupResult, decision?: ReviewDecision): void {
    switch (result.status) {
      case 'unchanged':
        return;
      case 'review_required':
      case 'other_account':
        return backupStore.setState({ question: result });
      case 'uploaded':
        backupStore.setState({ isPaused: false });
        return showToast({
          message: t('account.backup.done', { time: formatDateAndTime(result.createdAt) }),
          icon: CircleCheck,
        });
      case 'saved':
        backupStore.setState({ isPaused: false });
        return showEditResult(
          result,
          t(decision?.choice === 'keepBoth' ? 'account.keepBoth.done' : 'account.restore.done'),
        );
      case 'failed':
        return showEditResult(result);
      default: {
        const { messageKey, icon } = REFUSALS[result.status];
        return showToast({ message: t(messageKey), icon });
      }
    }
  }

  return {
    showResult,
    startBackup: decision =>
      backupTask.startTask(async () => showResult(await client.uploadBackup(decision))),
    startRestore: decision =>
      restoreTask.startTask(async () => showResult(await client.restoreBackup(decision), decision)),
  };
}
