import { NativeModules } from 'react-native';

import defaultPorts from './default-ports.json';

/**
 * Returns the dev API on the host that served this bundle: 10.0.2.2 from an Android emulator,
 * localhost from a simulator or through `adb reverse`, and otherwise a LAN address.
 */
export function getDevApiUrl(): string {
  const { scriptURL } = NativeModules.SourceCode.getConstants();
  return `http://${new URL(scriptURL).hostname}:${defaultPorts.api}`;
}
