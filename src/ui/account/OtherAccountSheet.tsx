import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useBackup, useBackupStore } from '../../backup/BackupProvider';
import { useSettings } from '../../settings/SettingsProvider';
import { ConfirmSheet } from '../components/ConfirmSheet';
import { useBackupActions } from './use-backup-actions';

/** Asks before data that may be another person's goes to the signed-in account. */
export function OtherAccountSheet(): ReactNode {
  const { t } = useTranslation();
  const backupStore = useBackupStore();
  const isVisible = useBackup(state => state.question?.status === 'other_account');
  const email = useSettings(settings => settings.userEmail);
  const { startBackup } = useBackupActions();

  function closeSheet(): void {
    backupStore.setState({ question: null });
  }

  function confirmBackup(): void {
    closeSheet();
    backupStore.getState().client.confirmAccount();
    startBackup();
  }

  return (
    <ConfirmSheet
      isVisible={isVisible}
      title={t('account.otherAccount.title')}
      message={t('account.otherAccount.message', { email })}
      confirmLabel={t('account.otherAccount.confirm')}
      onConfirm={confirmBackup}
      onClose={closeSheet}
    />
  );
}
