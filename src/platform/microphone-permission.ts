import { Linking, PermissionsAndroid, Platform } from 'react-native';

import type { MicrophonePermission } from '../services/microphone-permission';
import NativeSpeech from './specs/NativeSpeech';

async function requestAndroidPermission(): Promise<boolean> {
  const result = await PermissionsAndroid.request('android.permission.RECORD_AUDIO');
  return result === 'granted';
}

async function requestIosPermission(): Promise<boolean> {
  return (await NativeSpeech.requestAuthorization?.()) === true;
}

export function createMicrophonePermission(): MicrophonePermission {
  return {
    requestPermission: Platform.OS === 'android' ? requestAndroidPermission : requestIosPermission,
    openSystemSettings: () => Linking.openSettings(),
  };
}
