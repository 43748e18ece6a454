import { createPreviewSetting } from '../preview-setting';

export const sharedTextSetting = createPreviewSetting<string>('sharedText', '');

/** react-native-web's `Share` calls `navigator.share`. The panel displays the shared text. */
export function installShareStandIn(): void {
  navigator.share = async data => sharedTextSetting.setValue(data?.text ?? '');
}
