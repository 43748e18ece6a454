import { createPreviewSetting } from './preview-setting';

export const networkSetting = createPreviewSetting<'online' | 'offline'>('network', 'online');

export const languageSetting = createPreviewSetting<'en-US' | 'ko-KR'>(
  'language',
  navigator.language.startsWith('ko') ? 'ko-KR' : 'en-US',
);

export const orientationSetting = createPreviewSetting<'portrait' | 'landscape'>(
  'orientation',
  'portrait',
);
