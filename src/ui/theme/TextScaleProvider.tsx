import { createContext, useContext, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { useSettings } from '../../settings/SettingsProvider';
import { MAX_CONTENT_WIDTH } from './metrics';
import { TEXT_SCALE_MULTIPLIERS } from './typography';

// The error screen renders without the settings, so it takes the size that every user can read.
const TextScaleContext = createContext<number>(TEXT_SCALE_MULTIPLIERS.L);

/** The width of the pane that contains a component, where that is narrower than the screen. */
export const PaneWidthContext = createContext<number | undefined>(undefined);

export function TextScaleProvider({ children }: { children: ReactNode }): ReactNode {
  const multiplier = useSettings(settings => TEXT_SCALE_MULTIPLIERS[settings.textScale]);
  return <TextScaleContext value={multiplier}>{children}</TextScaleContext>;
}

/** Returns the multiplier of the in-app text size. The system font scale applies on top of it. */
export function useTextScale(): number {
  return useContext(TextScaleContext);
}

/**
 * Returns the content width divided by both text scales: 390 pt at Large text holds as much text
 * as 300 pt at Medium. Layouts compare this value with their breakpoints.
 */
export function useEffectiveWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  const contentWidth = useContext(PaneWidthContext) ?? Math.min(width, MAX_CONTENT_WIDTH);
  return contentWidth / (useTextScale() * fontScale);
}
