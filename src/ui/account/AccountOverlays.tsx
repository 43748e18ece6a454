import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountTasks } from '../../account/AccountProvider';
import { useAutomaticBackup, type PauseCause } from '../../backup/use-automatic-backup';
import { useSettings } from '../../settings/SettingsProvider';
import { showToast } from '../components/show-toast';
import { BackupReviewSheet } from './BackupReviewSheet';
import { OtherAccountSheet } from './OtherAccountSheet';
import { SignInSheet } from './SignInSheet';
import { useBackupActions } from './use-backup-actions';

/** Automatic backup runs on every screen, so its toast and the sheets that follow it do too. */
export function AccountOverlays(): ReactNode {
  const isAutomatic = useSettings(settings => settings.automaticBackup === 'on');
  return (
    <>
      {isAutomatic && <AutomaticBackup />}
      <SignInSheet />
      <OtherAccountSheet />
      <BackupReviewSheet />
    </>
  );
}

function AutomaticBackup(): null {
  const { t } = useTranslation();
  const { showResult } = useBackupActions();
  const openSignIn = useAccountTasks(state => state.openSignIn);

  function describeCause(cause: PauseCause): string | undefined {
    if (cause.status === 'review_required') {
      const reason = cause.review.isFromOtherPhone ? 'otherPhone' : 'loss';
      return t(`account.automatic.pauseReasons.${reason}`);
    }
    return cause.status === 'sign_in_required'
      ? t('account.automatic.pauseReasons.signIn')
      : undefined;
  }

  useAutomaticBackup(cause =>
    showToast({
      icon: CloudAlert,
      message: t('account.automatic.paused'),
      detail: describeCause(cause),
      action:
        cause.status === 'sign_in_required'
          ? { label: t('account.signIn.action'), onPress: openSignIn }
          : { label: t('account.automatic.review'), onPress: () => showResult(cause) },
    }),
  );
  return null;
}
