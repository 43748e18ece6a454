import type { ReactNode } from 'react';
import { usePreviewSetting } from '../preview-setting';
import { clipboardTextSetting } from '../stand-ins/clipboard';
import { PanelSection } from './PanelSection';

export function ClipboardSection(): ReactNode {
  const text = usePreviewSetting(clipboardTextSetting);
  return (
    <PanelSection title="Clipboard">
      <textarea
        aria-label="Clipboard text"
        value={text}
        onChange={event => clipboardTextSetting.setValue(event.target.value)}
      />
    </PanelSection>
  );
}
