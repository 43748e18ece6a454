import type { ReactNode } from 'react';

import { microphoneSetting, recognizerSetting, spokenPhraseSetting } from '../stand-ins/speech';
import { PanelSection } from './PanelSection';
import { SettingControl } from './SettingControl';

export function VoiceSection(): ReactNode {
  return (
    <PanelSection title="Voice search">
      <SettingControl
        label="Microphone"
        setting={microphoneSetting}
        optionLabels={{ granted: 'Allow', denied: 'Deny' }}
      />
      <SettingControl
        label="You say"
        setting={spokenPhraseSetting}
        optionLabels={{ '아이유 밤편지': '아이유 밤편지', '': 'Nothing' }}
      />
      <SettingControl
        label="Recognizer"
        setting={recognizerSetting}
        optionLabels={{
          available: 'Works',
          recognition_failed: 'Fails',
          unavailable: 'Missing',
          service_permission_denied: 'Denied',
        }}
      />
    </PanelSection>
  );
}
