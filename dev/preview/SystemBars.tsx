import type { ReactNode } from 'react';
import './system-bars.css';

/** The phone's status bar and home indicator. Its stylesheet defines the safe-area insets. */
export function SystemBars(): ReactNode {
  return (
    <div className="system-bars" aria-hidden="true">
      <div className="status-bar">
        <span>9:41</span>
        <svg width="52" height="13" viewBox="0 0 52 13" fill="currentColor">
          <rect x="0" y="8" width="3" height="4" rx="1" />
          <rect x="4.7" y="6" width="3" height="6" rx="1" />
          <rect x="9.4" y="3.5" width="3" height="8.5" rx="1" />
          <rect x="14.1" y="1" width="3" height="11" rx="1" />
          <rect
            x="25.5"
            y="0.5"
            width="23"
            height="12"
            rx="3.8"
            fill="none"
            stroke="currentColor"
            opacity="0.5"
          />
          <rect x="27.5" y="2.5" width="19" height="8" rx="2" />
          <rect x="50" y="4.5" width="1.5" height="4" rx="0.75" opacity="0.5" />
        </svg>
      </div>
      <div className="home-indicator" />
    </div>
  );
}
