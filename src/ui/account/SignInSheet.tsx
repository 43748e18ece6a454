import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';

import { useAccountTasks, useAccountClient } from '../../account/AccountProvider';
import { useSettings } from '../../settings/SettingsProvider';
import { Sheet } from '../components/Sheet';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

interface SentCode {
  email: string;
  sentAtMs: number;
}

/** The state is kept outside `Sheet`, so closing it by accident loses neither email nor step. */
export function SignInSheet(): ReactNode {
  const { t, i18n } = useTranslation();
  const accountClient = useAccountClient();
  const { isSignInOpen, cancelSignIn, completeSignIn } = useAccountTasks(state => state);
  const expiredEmail = useSettings(settings => settings.userEmail);
  const [emailText, setEmailText] = useState<string>();
  const [sentCode, setSentCode] = useState<SentCode>();
  // The server keeps a code per ID, so other people's requests and guesses do not affect this one.
  const [requestId] = useState(() => generateUuid());

  async function requestCode(email: string): Promise<void> {
    await accountClient.requestCode({ email, requestId }, i18n.language);
    setSentCode({ email, sentAtMs: Date.now() });
  }

  async function signIn(email: string, code: string): Promise<void> {
    await accountClient.signIn({ email, requestId, code });
    completeSignIn();
    setEmailText(undefined);
    setSentCode(undefined);
  }

  return (
    <Sheet
      isVisible={isSignInOpen}
      title={t(sentCode ? 'account.signIn.codeTitle' : 'account.signIn.action')}
      onClose={cancelSignIn}
    >
      {sentCode ? (
        <CodeStep
          {...sentCode}
          onSubmit={code => signIn(sentCode.email, code)}
          onResend={() => requestCode(sentCode.email)}
          onChangeEmail={() => setSentCode(undefined)}
        />
      ) : (
        <EmailStep
          text={emailText ?? expiredEmail ?? ''}
          isSessionExpired={expiredEmail !== null}
          onChangeText={setEmailText}
          onSubmit={requestCode}
        />
      )}
    </Sheet>
  );
}
