import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useEffect, useLayoutEffect, useState } from 'react';

import { hideToast, useIsToastVisible } from '../components/show-toast';
import { useIsLandscape } from '../components/use-is-landscape';

export interface FullScreen {
  isFullScreen: boolean;
  enterFullScreen: () => void;
  exitFullScreen: () => void;
}

/**
 * Follows the window's rotation, sets the orientation and system bars, and intercepts Back.
 *
 * Exiting does not force portrait: the app cannot tell when to release that lock, and a phone that
 * is still held sideways would then rotate into full screen again.
 */
export function useFullScreen(): FullScreen {
  const navigation = useNavigation();
  const isLandscape = useIsLandscape();
  const [isFullScreen, setIsFullScreen] = useState(isLandscape);
  const [isLandscapeLocked, setIsLandscapeLocked] = useState(false);
  const isToastVisible = useIsToastVisible();

  function enterFullScreen(): void {
    hideToast();
    setIsFullScreen(true);
    setIsLandscapeLocked(true);
  }

  function exitFullScreen(): void {
    setIsFullScreen(false);
    setIsLandscapeLocked(false);
  }

  usePreventRemove(isFullScreen, exitFullScreen);

  useLayoutEffect(() => setIsFullScreen(isLandscape), [isLandscape]);

  useLayoutEffect(() => {
    const options: NativeStackNavigationOptions = {
      orientation: isLandscapeLocked ? 'landscape' : 'default',
      statusBarHidden: isFullScreen,
      navigationBarHidden: isFullScreen,
      autoHideHomeIndicator: isFullScreen,
    };
    navigation.setOptions(options);
  }, [navigation, isLandscapeLocked, isFullScreen]);

  // A toast that is still visible would cover the player.
  useEffect(() => {
    if (isFullScreen) {
      hideToast();
    }
  }, [isFullScreen]);

  // A toast that appears later needs the details pane, so the layout shows that for its duration.
  return { isFullScreen: isFullScreen && !isToastVisible, enterFullScreen, exitFullScreen };
}
