import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TextButton } from '../components/TextButton';

const RESEND_DELAY_SECONDS = 45;
const MS_PER_SECOND = 1000;

interface ResendButtonProps {
  sentAtMs: number;
  isDisabled: boolean;
  onPress: () => void;
}

export function ResendButton({ sentAtMs, isDisabled, onPress }: ResendButtonProps): ReactNode {
  const { t } = useTranslation();
  // Timers stop while the user is in the mail app, so the countdown reads the clock.
  const [nowMs, setNowMs] = useState(Date.now);
  const remainingSeconds = RESEND_DELAY_SECONDS - Math.floor((nowMs - sentAtMs) / MS_PER_SECOND);
  const isCountingDown = remainingSeconds > 0;

  useEffect(() => {
    if (!isCountingDown) {
      return undefined;
    }
    const timer = setInterval(() => setNowMs(Date.now()), MS_PER_SECOND);
    return () => clearInterval(timer);
  }, [isCountingDown]);

  const time = `0:${String(remainingSeconds).padStart(2, '0')}`;
  return (
    <TextButton
      label={isCountingDown ? t('account.signIn.resendIn', { time }) : t('account.signIn.resend')}
      isDisabled={isDisabled || isCountingDown}
      onPress={onPress}
    />
  );
}
