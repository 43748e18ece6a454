import type { ShareSheet } from '../../../src/services/share-sheet';
import { createPreviewSetting } from '../preview-setting';

export const sharedTextSetting = createPreviewSetting<string>('sharedText', '');

/** The panel displays the shared text. */
export const previewShareSheet: ShareSheet = {
  shareText: async text => sharedTextSetting.setValue(text),
};
