import { setImmediate as flushPromises } from 'node:timers/promises';
import { Platform } from 'react-native';

import NativeSpeech from '../../src/platform/specs/NativeSpeech';
import { createSpeechRecognizer } from '../../src/platform/speech-recognizer';
import { emitNativeEvent } from '../fakes/fake-native-modules';

afterEach(() => jest.restoreAllMocks());

/** A recognizer numbers its sessions from 1. */
function startSession(recognizer = createSpeechRecognizer()) {
  const listener = {
    onStart: jest.fn(),
    onPartialTranscript: jest.fn(),
    onFinalTranscript: jest.fn(),
    onError: jest.fn(),
  };
  return { recognizer, listener, session: recognizer.start('ko-KR', listener) };
}

it('starts native recognition in the given locale', () => {
  const startRecognition = jest.spyOn(NativeSpeech, 'startRecognition');

  startSession();

  expect(startRecognition).toHaveBeenCalledWith('ko-KR', 1);
});

it('reports the start of recording', () => {
  const { listener } = startSession();

  emitNativeEvent(NativeSpeech.onStart, { sessionId: 1 });

  expect(listener.onStart).toHaveBeenCalledTimes(1);
});

it.each([
  { isFinal: false, callbackName: 'onPartialTranscript' },
  { isFinal: true, callbackName: 'onFinalTranscript' },
] as const)('calls $callbackName when isFinal is $isFinal', ({ isFinal, callbackName }) => {
  const { listener } = startSession();

  emitNativeEvent(NativeSpeech.onTranscript, { sessionId: 1, transcript: '밤편지', isFinal });

  expect(listener[callbackName]).toHaveBeenCalledWith('밤편지');
});

it.each([
  { platform: 'android', code: 2, expectedCode: 'network' },
  { platform: 'android', code: 7, expectedCode: 'no_speech' },
  { platform: 'android', code: 8, expectedCode: 'recognition_failed' },
  { platform: 'android', code: 9, expectedCode: 'service_permission_denied' },
  { platform: 'android', code: 12, expectedCode: 'unavailable' },
  { platform: 'ios', code: 7, expectedCode: 'recognition_failed' },
  { platform: 'ios', code: 201, expectedCode: 'unavailable' },
  { platform: 'ios', code: 1110, expectedCode: 'no_speech' },
  { platform: 'ios', code: 1700, expectedCode: 'permission_denied' },
] as const)('maps $platform error $code to $expectedCode', ({ platform, code, expectedCode }) => {
  jest.replaceProperty(Platform, 'OS', platform);
  const { listener } = startSession();

  emitNativeEvent(NativeSpeech.onError, { sessionId: 1, code });

  expect(listener.onError).toHaveBeenCalledWith(expectedCode);
});

it('reports unavailable when the device has no recognizer', async () => {
  jest.spyOn(NativeSpeech, 'startRecognition').mockResolvedValue(false);

  const { listener } = startSession();
  await flushPromises();

  expect(listener.onError).toHaveBeenCalledWith('unavailable');
});

it('reports recognition_failed when recording cannot start', async () => {
  jest.spyOn(NativeSpeech, 'startRecognition').mockRejectedValue(new Error('start_failed'));

  const { listener } = startSession();
  await flushPromises();

  expect(listener.onError).toHaveBeenCalledWith('recognition_failed');
});

it('reports no start failure to a closed session', async () => {
  jest.spyOn(NativeSpeech, 'startRecognition').mockResolvedValue(false);
  const { listener, session } = startSession();

  session.close();
  await flushPromises();

  expect(listener.onError).not.toHaveBeenCalled();
});

it('stops native recognition on close', () => {
  const stopRecognition = jest.spyOn(NativeSpeech, 'stopRecognition');

  startSession().session.close();

  expect(stopRecognition).toHaveBeenCalledTimes(1);
});

it('ignores a late event of the previous session', () => {
  const { recognizer, session: previousSession } = startSession();
  previousSession.close();
  const { listener } = startSession(recognizer);

  emitNativeEvent(NativeSpeech.onError, { sessionId: 1, code: 301 });

  expect(listener.onError).not.toHaveBeenCalled();
});

it('keeps recording when a replaced session is closed', () => {
  const { recognizer, session: replacedSession } = startSession();
  startSession(recognizer);
  const stopRecognition = jest.spyOn(NativeSpeech, 'stopRecognition');

  replacedSession.close();

  expect(stopRecognition).not.toHaveBeenCalled();
});
