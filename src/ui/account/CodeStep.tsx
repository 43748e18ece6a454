import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CODE_LENGTH } from '../../account/sign-in-input';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { FieldError } from '../components/FieldError';
import { showToast } from '../components/show-toast';
import { TextButton } from '../components/TextButton';
import { CodeField } from './CodeField';
import { ResendButton } from './ResendButton';
import { useSignInRequest } from './use-sign-in-request';

interface CodeStepProps {
  email: string;
  sentAtMs: number;
  onSubmit: (code: string) => Promise<void>;
  onResend: () => Promise<void>;
  onChangeEmail: () => void;
}

export function CodeStep({
  email,
  sentAtMs,
  onSubmit,
  onResend,
  onChangeEmail,
}: CodeStepProps): ReactNode {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const verification = useSignInRequest();
  const resend = useSignInRequest();
  const failure = verification.failure ?? resend.failure;
  const isPending = verification.isPending || resend.isPending;

  function submitCode(submittedCode: string): void {
    if (submittedCode.length < CODE_LENGTH) {
      verification.setFailure({ kind: 'input', message: t('account.signIn.incompleteCode') });
    } else {
      verification.runRequest(() => onSubmit(submittedCode));
    }
  }

  function changeCode(nextCode: string): void {
    setCode(nextCode);
    verification.setFailure(undefined);
    resend.setFailure(undefined);
    if (nextCode.length === CODE_LENGTH) {
      submitCode(nextCode);
    }
  }

  async function resendCode(): Promise<void> {
    changeCode('');
    await onResend();
    showToast({ message: t('account.signIn.resent'), icon: MailCheck });
  }

  return (
    <>
      <AppText color="textSecondary">{t('account.signIn.codeMessage', { email })}</AppText>
      <CodeField code={code} isInvalid={failure?.kind === 'input'} onChangeCode={changeCode} />
      {failure && <FieldError message={failure.message} />}
      <Button
        label={t(
          verification.failure?.kind === 'temporary' ? 'common.tryAgain' : 'account.signIn.action',
        )}
        isBusy={verification.isPending}
        onPress={() => submitCode(code)}
      />
      <View style={styles.secondaryActions}>
        <TextButton
          label={t('account.signIn.changeEmail')}
          isDisabled={isPending}
          onPress={onChangeEmail}
        />
        <ResendButton
          key={sentAtMs}
          sentAtMs={sentAtMs}
          isDisabled={isPending}
          onPress={() => resend.runRequest(resendCode)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  secondaryActions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
