import NativeClipboard from '@react-native-clipboard/clipboard';

import { systemClipboard } from '../../src/platform/clipboard';

it('writes text to the system clipboard', () => {
  systemClipboard.writeText('밤편지');

  expect(NativeClipboard.setString).toHaveBeenCalledWith('밤편지');
});

it('reads the text of the system clipboard', async () => {
  jest.mocked(NativeClipboard.getString).mockResolvedValueOnce('밤편지');

  expect(await systemClipboard.readText()).toBe('밤편지');
});
