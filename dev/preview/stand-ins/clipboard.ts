import type { Clipboard } from '../../../src/services/clipboard';
import { createPreviewSetting } from '../preview-setting';

export const clipboardTextSetting = createPreviewSetting<string>('clipboardText', '');

/** The panel displays and edits the text. */
export const previewClipboard: Clipboard = {
  readText: async () => clipboardTextSetting.getValue(),
  writeText: text => clipboardTextSetting.setValue(text),
};
