import { startTranscription } from '../../src/voice/transcription';
import { createFakeSpeechRecognizer } from '../fakes/fake-speech-recognizer';

jest.useFakeTimers();

function setUpTranscription() {
  const recognizer = createFakeSpeechRecognizer();
  const listener = { onProgress: jest.fn(), onSuccess: jest.fn(), onFailure: jest.fn() };
  return { recognizer, listener, transcription: startTranscription(recognizer, 'ko-KR', listener) };
}

it('recognizes the given locale', () => {
  const { recognizer } = setUpTranscription();

  expect(recognizer.getLocale()).toBe('ko-KR');
});

it('reports the start of recording and each trimmed transcript', () => {
  const { recognizer, listener } = setUpTranscription();

  recognizer.emitStart();
  recognizer.emitPartialTranscript('아이유 ');
  recognizer.emitPartialTranscript('아이유 밤편지');

  expect(listener.onProgress.mock.calls).toEqual([[''], ['아이유'], ['아이유 밤편지']]);
});

it('succeeds after 2 s of silence', () => {
  const { recognizer, listener } = setUpTranscription();

  recognizer.emitPartialTranscript('밤편지');
  jest.advanceTimersByTime(2_000);

  expect(listener.onSuccess).toHaveBeenCalledWith('밤편지');
});

it('restarts the silence timeout when the transcript changes', () => {
  const { recognizer } = setUpTranscription();

  recognizer.emitPartialTranscript('아이유');
  jest.advanceTimersByTime(1_999);
  recognizer.emitPartialTranscript('아이유 밤편지');
  jest.advanceTimersByTime(1_999);

  expect(recognizer.isRecording()).toBe(true);
});

it('treats a repeated transcript as silence', () => {
  const { recognizer, listener } = setUpTranscription();

  recognizer.emitPartialTranscript('밤편지');
  jest.advanceTimersByTime(1_000);
  recognizer.emitPartialTranscript('밤편지');
  jest.advanceTimersByTime(1_000);

  expect(listener.onSuccess).toHaveBeenCalledWith('밤편지');
});

it('succeeds exactly once on a final transcript', () => {
  const { recognizer, listener } = setUpTranscription();

  recognizer.emitPartialTranscript('밤');
  recognizer.emitFinalTranscript('밤편지');
  jest.runAllTimers();

  expect(listener.onSuccess.mock.calls).toEqual([['밤편지']]);
});

it('keeps the partial transcript when the final transcript is empty', () => {
  const { recognizer, listener } = setUpTranscription();

  recognizer.emitPartialTranscript('밤편지');
  recognizer.emitFinalTranscript('');

  expect(listener.onSuccess).toHaveBeenCalledWith('밤편지');
});

it('keeps the partial transcript when the recognizer then fails', () => {
  const { recognizer, listener } = setUpTranscription();

  recognizer.emitPartialTranscript('밤편지');
  recognizer.emitError('network');

  expect(listener.onSuccess).toHaveBeenCalledWith('밤편지');
});

it('fails with no_speech after 8 s without a transcript', () => {
  const { listener } = setUpTranscription();

  jest.advanceTimersByTime(8_000);

  expect(listener.onFailure).toHaveBeenCalledWith('no_speech');
});

it('ends after 15 s although the transcript keeps changing', () => {
  const { recognizer, listener } = setUpTranscription();

  for (let second = 1; second <= 20; second += 1) {
    recognizer.emitPartialTranscript(`가사 ${second}`);
    jest.advanceTimersByTime(1_000);
  }

  expect(listener.onSuccess.mock.calls).toEqual([['가사 15']]);
});

it('releases the microphone on success', () => {
  const { recognizer } = setUpTranscription();

  recognizer.emitFinalTranscript('밤편지');

  expect(recognizer.isRecording()).toBe(false);
});

it('releases the microphone on failure', () => {
  const { recognizer } = setUpTranscription();

  recognizer.emitError('recognition_failed');

  expect(recognizer.isRecording()).toBe(false);
});

it('reports no result after cancel', () => {
  const { recognizer, listener, transcription } = setUpTranscription();
  recognizer.emitPartialTranscript('밤편지');

  transcription.cancelTranscription();
  jest.runAllTimers();

  expect(listener.onSuccess).not.toHaveBeenCalled();
  expect(listener.onFailure).not.toHaveBeenCalled();
});
