import { useWindowDimensions } from 'react-native';

import { useSettings } from '../../settings/settings-context';
import { MAX_CONTENT_WIDTH } from './metrics';
import { TEXT_SCALE_MULTIPLIERS } from './typography';

/** Returns the multiplier of the in-app text size. The system font scale applies on top of it. */
export function useTextScale(): number {
  return useSettings(settings => TEXT_SCALE_MULTIPLIERS[settings.textScale]);
}

/**
 * Returns the content width divided by both text scales: 390 pt at Large text holds as much text
 * as 300 pt at Medium. Layouts compare this value with their breakpoints.
 */
export function useEffectiveWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return Math.min(width, MAX_CONTENT_WIDTH) / (useTextScale() * fontScale);
}
