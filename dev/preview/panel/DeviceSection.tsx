import type { ReactNode } from 'react';
import { languageSetting, networkSetting, orientationSetting } from '../device-settings';
import { PanelSection } from './PanelSection';
import { SettingControl } from './SettingControl';

export function DeviceSection(): ReactNode {
  return (
    <PanelSection title="Device">
      <SettingControl
        label="Network"
        setting={networkSetting}
        optionLabels={{ online: 'Online', offline: 'Offline' }}
      />
      <SettingControl
        label="Language"
        setting={languageSetting}
        optionLabels={{ 'en-US': 'English', 'ko-KR': '한국어' }}
      />
      <SettingControl
        label="Rotation"
        setting={orientationSetting}
        optionLabels={{ portrait: 'Portrait', landscape: 'Landscape' }}
      />
    </PanelSection>
  );
}
