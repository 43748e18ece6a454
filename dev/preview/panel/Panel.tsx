import type { ReactNode } from 'react';
import { AdsSection } from './AdsSection';
import { ClipboardSection } from './ClipboardSection';
import { DeviceSection } from './DeviceSection';
import { InboxSection } from './InboxSection';
import './panel.css';
import { ShareSection } from './ShareSection';
import { VoiceSection } from './VoiceSection';

export function Panel(): ReactNode {
  return (
    <aside className="panel">
      <header>
        <h1>
          Hangok <span lang="ko">한곡</span>
        </h1>
        <p>The phone app in a browser. These controls stand in for the device.</p>
      </header>
      <ShareSection />
      <InboxSection />
      <DeviceSection />
      <VoiceSection />
      <ClipboardSection />
      <AdsSection />
    </aside>
  );
}
