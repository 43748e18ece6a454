import { createVoiceSearchStore } from '../../src/voice/voice-search-store';
import { createFakeMicrophonePermission } from '../fakes/fake-microphone-permission';
import { createFakeNetworkMonitor } from '../fakes/fake-network-monitor';
import { createFakeSpeechRecognizer } from '../fakes/fake-speech-recognizer';

jest.useFakeTimers();

function setUpStore() {
  const services = {
    microphonePermission: createFakeMicrophonePermission(),
    networkMonitor: createFakeNetworkMonitor(),
    speechRecognizer: createFakeSpeechRecognizer(),
  };
  const callbacks = { onTranscript: jest.fn(), onPermissionDenied: jest.fn() };
  const store = createVoiceSearchStore(services, () => 'ko-KR');
  return {
    ...services,
    ...callbacks,
    store,
    startSearch: () => store.getState().startSearch(callbacks),
  };
}

it('is starting until the recognizer records', async () => {
  const { store, startSearch } = setUpStore();

  await startSearch();

  expect(store.getState().phase).toEqual({ status: 'starting' });
});

it('does not record when the permission is denied', async () => {
  const { microphonePermission, speechRecognizer, startSearch } = setUpStore();
  microphonePermission.setGranted(false);

  await startSearch();

  expect(speechRecognizer.isRecording()).toBe(false);
});

it('records when the permission is granted after an earlier denial', async () => {
  const { microphonePermission, speechRecognizer, startSearch } = setUpStore();
  microphonePermission.setGranted(false);
  await startSearch();
  microphonePermission.setGranted(true);

  await startSearch();

  expect(speechRecognizer.isRecording()).toBe(true);
});

it('treats a rejected permission request as a denial', async () => {
  const { microphonePermission, onPermissionDenied, startSearch } = setUpStore();
  jest.spyOn(microphonePermission, 'requestPermission').mockRejectedValue(new Error('No activity'));

  await startSearch();

  expect(onPermissionDenied).toHaveBeenCalledTimes(1);
});

it('treats a permission error from the recognizer as a denial', async () => {
  const { speechRecognizer, onPermissionDenied, startSearch } = setUpStore();
  await startSearch();

  speechRecognizer.emitError('permission_denied');

  expect(onPermissionDenied).toHaveBeenCalledTimes(1);
});

it('requests the permission once for concurrent starts', async () => {
  const { microphonePermission, startSearch } = setUpStore();

  await Promise.all([startSearch(), startSearch()]);

  expect(microphonePermission.getRequestCount()).toBe(1);
});

it('does not record when cancelled during the permission request', async () => {
  const { store, speechRecognizer, startSearch } = setUpStore();

  const pendingStart = startSearch();
  store.getState().cancelSearch();
  await pendingStart;

  expect(speechRecognizer.isRecording()).toBe(false);
});

it('records after a permission dialog that backgrounded the app', async () => {
  const { store, speechRecognizer, startSearch } = setUpStore();

  const pendingStart = startSearch();
  store.getState().handleAppBackground();
  await pendingStart;

  expect(speechRecognizer.isRecording()).toBe(true);
});

it('accepts a transcript from an on-device recognizer while offline', async () => {
  const { networkMonitor, speechRecognizer, onTranscript, startSearch } = setUpStore();
  networkMonitor.setOnline(false);
  await startSearch();

  speechRecognizer.emitFinalTranscript('밤편지');

  expect(onTranscript).toHaveBeenCalledWith('밤편지');
});

it('reports an unspecified failure as a network failure while offline', async () => {
  const { store, networkMonitor, speechRecognizer, startSearch } = setUpStore();
  networkMonitor.setOnline(false);
  await startSearch();

  speechRecognizer.emitError('recognition_failed');

  expect(store.getState().phase).toEqual({ status: 'failed', failure: 'network' });
});

it('starts one session when retry is pressed twice', async () => {
  const { store, speechRecognizer, startSearch } = setUpStore();
  await startSearch();
  speechRecognizer.emitError('no_speech');
  const startSession = jest.spyOn(speechRecognizer, 'start');

  store.getState().retrySearch();
  store.getState().retrySearch();

  expect(startSession).toHaveBeenCalledTimes(1);
});

it('delivers one transcript when finish is pressed twice', async () => {
  const { store, speechRecognizer, onTranscript, startSearch } = setUpStore();
  await startSearch();
  speechRecognizer.emitPartialTranscript('밤편지');

  store.getState().acceptTranscript();
  store.getState().acceptTranscript();

  expect(onTranscript.mock.calls).toEqual([['밤편지']]);
});
