import CircleCheck from 'lucide-react-native/icons/circle-check';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountClient } from '../../account/AccountProvider';
import { useSettingsStore } from '../../settings/SettingsProvider';
import { CardRow } from '../components/CardRow';
import { ConfirmSheet } from '../components/ConfirmSheet';
import { showToast } from '../components/show-toast';
import { useAccountTask } from './use-account-task';

export function DeleteAccountRow({ email }: { email: string }): ReactNode {
  const { t } = useTranslation();
  const accountClient = useAccountClient();
  const settingsStore = useSettingsStore();
  const { isRunning, isBlocked, startTask } = useAccountTask('deletion');
  const [isConfirming, setIsConfirming] = useState(false);

  function startDeletion(): void {
    setIsConfirming(false);
    startTask(async () => {
      // After an expired session, the user can sign in to an account other than the confirmed one.
      if (settingsStore.getState().userEmail === email) {
        await accountClient.deleteAccount();
        showToast({ message: t('account.deletion.done'), icon: CircleCheck });
      }
    });
  }

  return (
    <>
      <CardRow
        icon={UserRoundX}
        title={t('account.deletion.action')}
        isDestructive
        isBusy={isRunning}
        isDisabled={isBlocked}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('account.deletion.confirmTitle')}
        message={t('account.deletion.confirmMessage', { email })}
        confirmLabel={t('account.deletion.action')}
        isDestructive
        onConfirm={startDeletion}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
