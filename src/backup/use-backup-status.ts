import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useAccountTasks } from '../account/AccountProvider';
import { useIsForeground } from '../services/device-status';
import { useSettings } from '../settings/SettingsProvider';
import { hashContent } from './backup-content';
import { useBackup } from './BackupProvider';
import { usePhoneContent } from './use-phone-content';

export type BackupStatus =
  | { state: 'unknown' | 'missing'; createdAt?: undefined }
  /** `mayDiffer`: this phone did not make or restore that backup, or cannot tell what it holds. */
  | { state: 'upToDate' | 'hasChanges' | 'mayDiffer'; createdAt: string };

/**
 * Asks the server each time that `isVisible` becomes true, after each account task, and when
 * automatic backup pauses. Until it answers,
 * the status is that of the backup which this phone last made or restored.
 */
export function useBackupStatus(isVisible: boolean): BackupStatus {
  const client = useBackup(state => state.client);
  const isPaused = useBackup(state => state.isPaused);
  const userId = useSettings(settings => settings.userId);
  const lastBackupAt = useSettings(settings => settings.lastBackupAt);
  const backupHash = useSettings(settings => settings.backupHash);
  const isIdle = useAccountTasks(state => state.runningTaskName === null);
  const isActive = isVisible && userId !== null;
  const isForeground = useIsForeground();
  const { data: meta } = useQuery({
    queryKey: ['backupMeta', userId, lastBackupAt, isPaused],
    queryFn: client.fetchStatus,
    enabled: isActive && isForeground && isIdle,
    gcTime: 0,
  });
  const content = usePhoneContent();
  const hasChanges = useMemo(
    () => (isActive && content && backupHash ? hashContent(content) !== backupHash : undefined),
    [isActive, content, backupHash],
  );

  if (userId !== null && meta === null) {
    return { state: 'missing' };
  }
  const createdAt = meta?.createdAt ?? lastBackupAt;
  if (userId === null || createdAt === null) {
    return { state: 'unknown' };
  }
  if (createdAt !== lastBackupAt || hasChanges === undefined) {
    return { state: 'mayDiffer', createdAt };
  }
  return { state: hasChanges ? 'hasChanges' : 'upToDate', createdAt };
}
