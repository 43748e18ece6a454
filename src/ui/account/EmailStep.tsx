import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { parseEmail } from '../../account/sign-in-input';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { TextButton } from '../components/TextButton';
import { TextField } from '../components/TextField';
import { usePrivacyPolicyAction } from '../settings/use-privacy-policy-action';
import { useSignInRequest } from './use-sign-in-request';

interface EmailStepProps {
  text: string;
  isSessionExpired: boolean;
  onChangeText: (text: string) => void;
  onSubmit: (email: string) => Promise<void>;
}

export function EmailStep({
  text,
  isSessionExpired,
  onChangeText,
  onSubmit,
}: EmailStepProps): ReactNode {
  const { t } = useTranslation();
  const [initialText] = useState(text);
  const { isPending, failure, setFailure, runRequest } = useSignInRequest();
  const privacyPolicy = usePrivacyPolicyAction();

  function changeText(nextText: string): void {
    setFailure(undefined);
    onChangeText(nextText);
  }

  function submitEmail(): void {
    const email = parseEmail(text);
    if (email === undefined) {
      setFailure({ kind: 'input', message: t('account.signIn.invalidEmail') });
    } else {
      runRequest(() => onSubmit(email));
    }
  }

  return (
    <>
      <AppText color="textSecondary">
        {t(isSessionExpired ? 'account.signIn.expired' : 'account.signIn.emailMessage')}
      </AppText>
      <TextField
        label={t('account.signIn.emailLabel')}
        placeholder={t('account.signIn.emailPlaceholder')}
        defaultValue={initialText}
        error={failure?.message}
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="send"
        submitBehavior="submit"
        onChangeText={changeText}
        onSubmitEditing={submitEmail}
      />
      <Button
        label={t(failure?.kind === 'temporary' ? 'common.tryAgain' : 'account.signIn.sendCode')}
        isBusy={isPending}
        onPress={submitEmail}
      />
      <TextButton {...privacyPolicy} />
    </>
  );
}
