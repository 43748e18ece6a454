import { Linking, PermissionsAndroid, Platform } from 'react-native';

import { createMicrophonePermission } from '../../src/platform/microphone-permission';
import NativeSpeech from '../../src/platform/specs/NativeSpeech';

afterEach(() => jest.restoreAllMocks());

it('requests RECORD_AUDIO on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const request = jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('granted');

  await createMicrophonePermission().requestPermission();

  expect(request).toHaveBeenCalledWith('android.permission.RECORD_AUDIO');
});

it.each([
  { result: 'granted', isGranted: true },
  { result: 'denied', isGranted: false },
  { result: 'never_ask_again', isGranted: false },
] as const)('maps the Android result $result to $isGranted', async ({ result, isGranted }) => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue(result);

  expect(await createMicrophonePermission().requestPermission()).toBe(isGranted);
});

it.each([true, false])('returns the iOS authorization result %s', async isAuthorized => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  jest.spyOn(NativeSpeech, 'requestAuthorization').mockResolvedValue(isAuthorized);

  expect(await createMicrophonePermission().requestPermission()).toBe(isAuthorized);
});

it('opens the system settings of the app', async () => {
  await createMicrophonePermission().openSystemSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
