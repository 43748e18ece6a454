import NativeClipboard from '@react-native-clipboard/clipboard';

import type { Clipboard } from '../services/clipboard';

export const systemClipboard: Clipboard = {
  readText: () => NativeClipboard.getString(),
  writeText: text => NativeClipboard.setString(text),
};
