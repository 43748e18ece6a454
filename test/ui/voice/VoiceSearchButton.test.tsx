import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { VoiceSearchButton } from '../../../src/ui/voice/VoiceSearchButton';
import { changeAppState } from '../../support/change-app-state';
import {
  advanceTime,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  renderWithProviders,
  waitUntilIdle,
} from '../../support/render-app';

async function pressMicButton({ isGranted = true } = {}) {
  const onTranscript = jest.fn();
  const { services } = await renderWithProviders(<VoiceSearchButton onTranscript={onTranscript} />);
  services.microphonePermission.setGranted(isGranted);
  await pressButton('Search by voice');
  return { ...services, onTranscript };
}

describe('permission', () => {
  it('is not requested at launch or on opening Search', async () => {
    const { services } = await renderApp();

    await openTab('Search');

    expect(services.microphonePermission.getRequestCount()).toBe(0);
  });

  it('is requested by the mic button', async () => {
    const { microphonePermission } = await pressMicButton();

    expect(microphonePermission.getRequestCount()).toBe(1);
  });

  it('shows a toast when denied', async () => {
    await pressMicButton({ isGranted: false });

    expect(screen.getByText('Voice search needs microphone access')).toBeOnTheScreen();
  });

  it('links to the system settings when denied', async () => {
    const { microphonePermission } = await pressMicButton({ isGranted: false });

    await pressButton('Open settings');

    expect(microphonePermission.getSettingsOpenCount()).toBe(1);
  });
});

describe('listening sheet', () => {
  it('asks the user to wait until recording starts', async () => {
    await pressMicButton();

    expect(screen.getByText('One moment')).toBeOnTheScreen();
  });

  it('asks the user to speak once recording starts', async () => {
    const { speechRecognizer } = await pressMicButton();

    act(() => speechRecognizer.emitStart());

    expect(screen.getByText('Speak now')).toBeOnTheScreen();
  });

  it('shows the live transcript', async () => {
    const { speechRecognizer } = await pressMicButton();

    act(() => speechRecognizer.emitPartialTranscript('아이유 밤'));

    expect(screen.getByText('아이유 밤')).toBeOnTheScreen();
  });

  it('reports the transcript after 2 s of silence', async () => {
    const { speechRecognizer, onTranscript } = await pressMicButton();
    act(() => speechRecognizer.emitPartialTranscript('밤편지'));

    await advanceTime(2_000);
    await waitUntilIdle();

    expect(onTranscript).toHaveBeenCalledWith('밤편지');
  });

  it('closes after 2 s of silence', async () => {
    const { speechRecognizer } = await pressMicButton();
    act(() => speechRecognizer.emitPartialTranscript('밤편지'));

    await advanceTime(2_000);
    await waitUntilIdle();

    expect(screen.queryByTestId('sheet')).not.toBeOnTheScreen();
  });

  it('accepts the transcript immediately when its microphone is pressed', async () => {
    const { speechRecognizer, onTranscript } = await pressMicButton();
    act(() => speechRecognizer.emitPartialTranscript('밤편지'));

    await pressButton('Search now');

    expect(onTranscript).toHaveBeenCalledWith('밤편지');
  });

  it('discards the transcript on Cancel', async () => {
    const { speechRecognizer, onTranscript } = await pressMicButton();
    act(() => speechRecognizer.emitPartialTranscript('밤편지'));

    await pressButton('Cancel');
    await advanceTime(2_000);

    expect(onTranscript).not.toHaveBeenCalled();
  });

  it.each([
    { event: 'Cancel is pressed', triggerEvent: () => pressButton('Cancel') },
    { event: 'the scrim is pressed', triggerEvent: () => pressButton('Close') },
    { event: 'the app enters the background', triggerEvent: () => changeAppState('background') },
    { event: 'the screen unmounts', triggerEvent: () => screen.unmount() },
  ])('releases the microphone when $event', async ({ triggerEvent }) => {
    const { speechRecognizer } = await pressMicButton();

    await triggerEvent();

    expect(speechRecognizer.isRecording()).toBe(false);
  });
});

describe('failure', () => {
  it.each([
    { code: 'no_speech', title: "Didn't catch that" },
    { code: 'network', title: 'Voice search needs a connection' },
    { code: 'unavailable', title: "Voice search isn't available" },
    { code: 'recognition_failed', title: 'Voice search stopped' },
  ] as const)('explains $code', async ({ code, title }) => {
    const { speechRecognizer } = await pressMicButton();

    act(() => speechRecognizer.emitError(code));

    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  });

  it('is announced to a screen reader', async () => {
    const { speechRecognizer } = await pressMicButton();

    act(() => speechRecognizer.emitError('no_speech'));

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      "Didn't catch that",
    );
  });

  it('records again on Try again', async () => {
    const { speechRecognizer } = await pressMicButton();
    act(() => speechRecognizer.emitError('no_speech'));

    await pressButton('Try again');

    expect(speechRecognizer.isRecording()).toBe(true);
  });

  it('offers no retry when the phone has no recognizer', async () => {
    const { speechRecognizer } = await pressMicButton();

    act(() => speechRecognizer.emitError('unavailable'));

    expect(screen.queryByRole('button', { name: 'Try again' })).not.toBeOnTheScreen();
  });
});

describe('language', () => {
  it('is Korean at first', async () => {
    const { speechRecognizer } = await pressMicButton();

    expect(speechRecognizer.getLocale()).toBe('ko-KR');
  });

  it('switches to English while listening', async () => {
    const { speechRecognizer } = await pressMicButton();

    await pressControl('radio', 'English');

    expect(speechRecognizer.getLocale()).toBe('en-US');
  });

  it('discards the transcript of the previous language', async () => {
    const { speechRecognizer, onTranscript } = await pressMicButton();
    act(() => speechRecognizer.emitPartialTranscript('렛 잇'));

    await pressControl('radio', 'English');
    await advanceTime(2_000);

    expect(onTranscript).not.toHaveBeenCalled();
  });

  it('switches after the phone lacks a recognizer for the other', async () => {
    const { speechRecognizer } = await pressMicButton();
    act(() => speechRecognizer.emitError('unavailable'));

    await pressControl('radio', 'English');

    expect(speechRecognizer.isRecording()).toBe(true);
  });

  it('is remembered for the next search', async () => {
    const { speechRecognizer } = await pressMicButton();
    await pressControl('radio', 'English');
    await pressButton('Cancel');

    await pressButton('Search by voice');

    expect(speechRecognizer.getLocale()).toBe('en-US');
  });
});
