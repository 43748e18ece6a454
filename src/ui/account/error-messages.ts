import type { TFunction } from 'i18next';

import { ApiError, hasHttpStatus } from '../../api/api-error';

const SECONDS_PER_MINUTE = 60;
const SECONDS_PER_HOUR = 3600;

export function describeFailureCause(t: TFunction, error: unknown): string {
  if (hasHttpStatus(error, 413)) {
    return t('account.failureCause.tooLarge');
  }
  if (error instanceof ApiError && error.code === 'rate_limited') {
    return describeRateLimit(t, error.retryAfterSeconds);
  }
  const isConnectionFailure = error instanceof ApiError && error.kind !== 'http';
  return t(`account.failureCause.${isConnectionFailure ? 'connection' : 'other'}`);
}

export interface SignInFailure {
  message: string;
  /** `input` needs another email or code; after `temporary`, the same input can succeed. */
  kind: 'input' | 'temporary';
}

function describeRateLimit(t: TFunction, retryAfterSeconds = SECONDS_PER_MINUTE): string {
  return retryAfterSeconds > SECONDS_PER_HOUR
    ? t('account.signIn.rateLimitedHours', {
        count: Math.ceil(retryAfterSeconds / SECONDS_PER_HOUR),
      })
    : t('account.signIn.rateLimitedMinutes', {
        count: Math.ceil(retryAfterSeconds / SECONDS_PER_MINUTE),
      });
}

export function describeSignInFailure(t: TFunction, error: unknown): SignInFailure {
  const apiError = error instanceof ApiError ? error : undefined;
  switch (apiError?.code) {
    case 'invalid_request':
      return { kind: 'input', message: t('account.signIn.invalidEmail') };
    case 'invalid_code': {
      const isExhausted = apiError.reason === 'attempts_exhausted';
      return {
        kind: 'input',
        message: t(`account.signIn.${isExhausted ? 'attemptsExhausted' : 'invalidCode'}`),
      };
    }
    case 'rate_limited':
      return { kind: 'temporary', message: describeRateLimit(t, apiError.retryAfterSeconds) };
    case 'mail_unavailable':
      return { kind: 'temporary', message: t('account.signIn.mailUnavailable') };
    default:
      return {
        kind: 'temporary',
        message: t('account.signIn.failed', { cause: describeFailureCause(t, error) }),
      };
  }
}
