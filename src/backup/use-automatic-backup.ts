import { useEffect, useEffectEvent, useState } from 'react';

import { SignInRequiredError } from '../account/account-client';
import { useAccountTasks } from '../account/AccountProvider';
import { logError } from '../logging/logger';
import { useIsForeground, useIsOnline } from '../services/device-status';
import { useSettings, useSettingsStore } from '../settings/SettingsProvider';
import type { BackupResult } from './backup-client';
import { useBackup, useBackupStore } from './BackupProvider';
import { usePhoneContent } from './use-phone-content';

// Longer than an Undo toast, and long enough for the server's limit of 120 uploads an hour.
export const UPLOAD_DELAY_MS = 30_000;
export const RETRY_DELAY_MS = 300_000;

export type PauseCause = BackupResult | { status: 'sign_in_required' };

/**
 * Uploads the changes `UPLOAD_DELAY_MS` after the last one, or at once when the app leaves the
 * screen. Calls `onPause` once when it cannot continue without the user.
 */
export function useAutomaticBackup(onPause: (cause: PauseCause) => void): void {
  const backupStore = useBackupStore();
  const settingsStore = useSettingsStore();
  const content = usePhoneContent();
  const userId = useSettings(settings => settings.userId);
  const isForeground = useIsForeground();
  // An upload must not replace the backup that the user is about to restore.
  const hasQuestion = useBackup(state => state.question !== null);
  const hasTask = useAccountTasks(state => state.runningTaskName !== null);
  const isReady = useIsOnline() && !hasQuestion && !hasTask;
  const [failureCount, setFailureCount] = useState(0);

  function pause(cause: PauseCause): void {
    if (settingsStore.getState().automaticBackup === 'on' && !backupStore.getState().isPaused) {
      backupStore.setState({ isPaused: true });
      onPause(cause);
    }
  }

  const uploadChanges = useEffectEvent(async () => {
    try {
      const result = await backupStore.getState().client.uploadChanges();
      if (result.status === 'uploaded' || result.status === 'unchanged') {
        backupStore.setState({ isPaused: false });
      } else {
        pause(result);
      }
    } catch (error) {
      if (error instanceof SignInRequiredError) {
        pause({ status: 'sign_in_required' });
      } else {
        logError(error);
        setFailureCount(count => count + 1);
      }
    }
  });

  useEffect(() => {
    if (!isReady) {
      return undefined;
    }
    // Timers do not fire in the background.
    if (!isForeground) {
      uploadChanges();
      return undefined;
    }
    const timer = setTimeout(uploadChanges, UPLOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isReady, isForeground, content, userId]);

  useEffect(() => {
    if (failureCount === 0 || !isReady) {
      return undefined;
    }
    const timer = setTimeout(uploadChanges, RETRY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [failureCount, isReady]);

  useEffect(() => () => backupStore.setState({ isPaused: false }), [backupStore]);
}
