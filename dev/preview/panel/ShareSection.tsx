import type { ReactNode } from 'react';
import { usePreviewSetting } from '../preview-setting';
import { sharedTextSetting } from '../stand-ins/share';
import { PanelSection } from './PanelSection';

export function ShareSection(): ReactNode {
  const sharedText = usePreviewSetting(sharedTextSetting);
  if (sharedText === '') {
    return null;
  }
  return (
    <PanelSection title="Share sheet">
      <pre>{sharedText}</pre>
      <button type="button" onClick={() => sharedTextSetting.setValue('')}>
        Close
      </button>
    </PanelSection>
  );
}
