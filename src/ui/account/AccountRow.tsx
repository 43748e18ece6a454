import LogOut from 'lucide-react-native/icons/log-out';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountTasks, useAccountClient } from '../../account/AccountProvider';
import { CardRow } from '../components/CardRow';
import { showToast } from '../components/show-toast';
import { TextButton } from '../components/TextButton';
import { useEffectiveWidth } from '../theme/TextScaleProvider';

// Below this width, a typical address does not fit beside the button.
const MIN_INLINE_BUTTON_WIDTH = 340;

/** `email` is null while the user is signed out. */
export function AccountRow({ email }: { email: string | null }): ReactNode {
  const { t } = useTranslation();
  const accountClient = useAccountClient();
  const openSignIn = useAccountTasks(state => state.openSignIn);
  const isTaskRunning = useAccountTasks(state => state.runningTaskName !== null);
  const isNarrow = useEffectiveWidth() < MIN_INLINE_BUTTON_WIDTH;

  async function signOut(): Promise<void> {
    await accountClient.signOut();
    showToast({ message: t('account.signedOut'), icon: LogOut });
  }

  if (email === null) {
    return (
      <CardRow
        icon={UserRound}
        title={t('account.signIn.action')}
        detail={t('account.signIn.detail')}
        onPress={openSignIn}
      />
    );
  }
  if (isNarrow) {
    return (
      <CardRow
        icon={UserRound}
        title={t('account.signOut')}
        detail={email}
        showsChevron={false}
        isDisabled={isTaskRunning}
        onPress={signOut}
      />
    );
  }
  return (
    <CardRow icon={UserRound} title={email}>
      <TextButton label={t('account.signOut')} isDisabled={isTaskRunning} onPress={signOut} />
    </CardRow>
  );
}
