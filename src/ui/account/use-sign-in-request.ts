import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { logError } from '../../logging/logger';
import { describeSignInFailure, type SignInFailure } from './error-messages';

interface SignInRequest {
  isPending: boolean;
  failure: SignInFailure | undefined;
  setFailure: (failure: SignInFailure | undefined) => void;
  /** Ignores `sendRequest` while another request is pending. */
  runRequest: (sendRequest: () => Promise<void>) => Promise<void>;
}

export function useSignInRequest(): SignInRequest {
  const { t } = useTranslation();
  const [isPending, setIsPending] = useState(false);
  const [failure, setFailure] = useState<SignInFailure>();

  async function runRequest(sendRequest: () => Promise<void>): Promise<void> {
    if (isPending) {
      return;
    }
    setIsPending(true);
    setFailure(undefined);
    try {
      await sendRequest();
    } catch (error) {
      logError(error);
      setFailure(describeSignInFailure(t, error));
    } finally {
      setIsPending(false);
    }
  }

  return { isPending, failure, setFailure, runRequest };
}
