import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import { useWindowDimensions } from 'react-native';
import './device-frame.css';
import { orientationSetting } from './device-settings';
import { Panel } from './panel/Panel';
import { usePreviewSetting } from './preview-setting';

const SCREEN_SIZES = {
  portrait: { width: 390, height: 844 },
  landscape: { width: 844, height: 390 },
};

/** The part of the window that the panel, the bezel and the margins occupy. */
const RESERVED_SIZE = { width: 440, height: 56 };

/** The iframe confines modals and `useWindowDimensions` to the phone's screen. */
function DeviceFrame(): ReactNode {
  const windowSize = useWindowDimensions();
  const { width, height } = SCREEN_SIZES[usePreviewSetting(orientationSetting)];
  const scale = Math.min(
    1,
    (windowSize.width - RESERVED_SIZE.width) / width,
    (windowSize.height - RESERVED_SIZE.height) / height,
  );

  return (
    <div className="device-frame" style={{ width: width * scale, height: height * scale }}>
      <iframe
        title="Hangok"
        src="/?systemBars"
        allow="autoplay *; fullscreen *"
        style={{ width, height, transform: `scale(${scale})` }}
      />
    </div>
  );
}

export function mountDeviceFrame(rootElement: HTMLElement): void {
  createRoot(rootElement).render(
    <>
      <DeviceFrame />
      <Panel />
    </>,
  );
}
