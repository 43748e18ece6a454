import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import type { AccountTask } from '../../account/account-task-store';
import { useAccountTasks } from '../../account/AccountProvider';
import { showToast } from '../components/show-toast';
import { describeFailureCause } from './error-messages';

interface AccountTaskRunner {
  isRunning: boolean;
  /** Another task is running, so `startTask` would be ignored. */
  isBlocked: boolean;
  /** Asks for sign-in if `runOperation` requires it, and offers "Try again" if it fails. */
  startTask: (runOperation: AccountTask['runOperation']) => void;
}

export function useAccountTask(name: AccountTask['name']): AccountTaskRunner {
  const { t } = useTranslation();
  const runTask = useAccountTasks(state => state.runTask);
  const runningTaskName = useAccountTasks(state => state.runningTaskName);
  const isRunning = runningTaskName === name;

  function startTask(runOperation: AccountTask['runOperation']): void {
    runTask({
      name,
      runOperation,
      onError: error =>
        showToast({
          icon: TriangleAlert,
          message: t(`account.${name}.failed`, { cause: describeFailureCause(t, error) }),
          action: { label: t('common.tryAgain'), onPress: () => startTask(runOperation) },
        }),
    });
  }

  return { isRunning, isBlocked: runningTaskName !== null && !isRunning, startTask };
}
