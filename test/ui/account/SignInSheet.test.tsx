import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { requestSignInCode } from '../../../src/api/generated/sdk.gen';
import { readResponse } from '../../../src/api/read-response';
import { EMAIL } from '../../account/create-account-fixture';
import { createErrorResponse } from '../../fakes/fake-api';
import type { TestEnvironment } from '../../support/create-test-environment';
import { advanceTime, changeConnection, pressButton } from '../../support/render-app';
import {
  completeSignIn,
  enterCode,
  renderAccountSection,
  submitEmail,
} from './render-account-section';

async function openEmailStep(): Promise<TestEnvironment> {
  const environment = await renderAccountSection({ isSignedIn: false });
  await pressButton(/^Sign in/);
  return environment;
}

async function openCodeStep(): Promise<TestEnvironment> {
  const environment = await openEmailStep();
  await submitEmail();
  return environment;
}

describe('email step', () => {
  it('links to the privacy policy', async () => {
    await openEmailStep();

    await pressButton('Privacy policy');

    expect(Linking.openURL).toHaveBeenLastCalledWith('http://api.test/privacy?language=en');
  });

  it('explains an invalid address', async () => {
    await openEmailStep();

    await submitEmail('singer');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter an email like name@example.com.');
  });

  it('requests the mail in the language of the app', async () => {
    const { accounts } = await renderAccountSection({ isSignedIn: false, deviceLocale: 'ko-KR' });
    await pressButton(/^로그인/);
    fireEvent.changeText(screen.getByLabelText('이메일'), EMAIL);

    await pressButton('인증번호 받기');

    expect(accounts.sentMails).toMatchObject([{ email: EMAIL, language: 'ko' }]);
  });

  it('continues through "Try again" after the server was unreachable', async () => {
    const environment = await openEmailStep();
    await changeConnection(environment, false);
    await submitEmail();
    await changeConnection(environment, true);

    await pressButton('Try again');

    expect(screen.getByText('Check your email')).toBeOnTheScreen();
  });

  it.each([
    ['30', '1 minute'],
    ['601', '11 minutes'],
    ['86400', '24 hours'],
  ])('shows Retry-After: %s as %s', async (retryAfter, expectedDuration) => {
    const { api } = await openEmailStep();
    api.addRoute('POST', '/auth/request', () =>
      createErrorResponse(429, 'rate_limited', { 'Retry-After': retryAfter }),
    );

    await submitEmail();

    expect(screen.getByRole('alert')).toHaveTextContent(
      `Too many tries. Try again in ${expectedDuration}.`,
    );
  });

  it('explains a mail failure', async () => {
    const { api } = await openEmailStep();
    api.addRoute('POST', '/auth/request', () => createErrorResponse(503, 'mail_unavailable'));

    await submitEmail();

    expect(screen.getByRole('alert')).toHaveTextContent("We couldn't send the email.");
  });
});

describe('code step', () => {
  it('signs in at the sixth digit', async () => {
    await completeSignIn(await openEmailStep(), ' Singer@Example.com ');

    expect(screen.getByText(EMAIL)).toBeOnTheScreen();
  });

  it('explains a wrong code', async () => {
    await openCodeStep();

    await enterCode('000000');

    expect(screen.getByRole('alert')).toHaveTextContent('That code is wrong or has expired.');
  });

  it('says to request a new code after five wrong ones', async () => {
    const { accounts } = await openCodeStep();
    for (const wrongCode of ['000001', '000002', '000003', '000004', '000005']) {
      await enterCode(wrongCode);
    }

    await enterCode(accounts.getLatestCode());

    expect(screen.getByRole('alert')).toHaveTextContent(/Request a new code\.$/);
  });

  it('accepts its code after someone else requested one for the address', async () => {
    const environment = await openCodeStep();
    const code = environment.accounts.getLatestCode();
    await readResponse(
      requestSignInCode({ client: environment.services.apiClient, body: { email: EMAIL } }),
    );

    await enterCode(code);

    expect(screen.getByText(EMAIL)).toBeOnTheScreen();
  });

  it('explains an incomplete code', async () => {
    await openCodeStep();
    await enterCode('123');

    await pressButton('Sign in');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter all 6 digits.');
  });

  it('sends the same code through "Try again" after a network failure', async () => {
    const environment = await openCodeStep();
    await changeConnection(environment, false);
    await enterCode(environment.accounts.getLatestCode());
    await changeConnection(environment, true);

    await pressButton('Try again');

    expect(screen.getByText(EMAIL)).toBeOnTheScreen();
  });

  it('counts down to the resend', async () => {
    await openCodeStep();

    await advanceTime(3000);

    expect(screen.getByRole('button', { name: 'Resend code in 0:42' })).toBeDisabled();
  });

  it('resends the code after the countdown', async () => {
    const { accounts } = await openCodeStep();
    await advanceTime(45_000);

    await pressButton('Resend code');

    expect(accounts.sentMails).toHaveLength(2);
  });

  it('keeps the typed address for "Change email"', async () => {
    await openCodeStep();

    await pressButton('Change email');

    expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
  });

  it('is still shown after the sheet is closed and opened', async () => {
    await openCodeStep();
    await pressButton('Close');

    await pressButton(/^Sign in/);

    expect(screen.getByText('Check your email')).toBeOnTheScreen();
  });
});
