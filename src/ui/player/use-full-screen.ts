import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useEffect, useLayoutEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';

// Without this lock, a phone that is still held sideways would return to full screen at once.
const PORTRAIT_LOCK_DURATION_MS = 4_000;

interface FullScreen {
  isFullScreen: boolean;
  enterFullScreen: () => void;
  exitFullScreen: () => void;
}

/** Follows the window's rotation, sets the orientation and system bars, and intercepts Back. */
export function useFullScreen(): FullScreen {
  const navigation = useNavigation();
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  // This is not derived from isLandscape, because tablets can ignore an orientation lock.
  const [isFullScreen, setIsFullScreen] = useState(isLandscape);
  const [orientation, setOrientation] = useState<'default' | 'landscape' | 'portrait_up'>(
    'default',
  );

  function enterFullScreen(): void {
    setIsFullScreen(true);
    setOrientation('landscape');
  }

  function exitFullScreen(): void {
    setIsFullScreen(false);
    setOrientation('portrait_up');
  }

  usePreventRemove(isFullScreen, exitFullScreen);

  useLayoutEffect(() => setIsFullScreen(isLandscape), [isLandscape]);

  useLayoutEffect(() => {
    const options: NativeStackNavigationOptions = {
      orientation,
      statusBarHidden: isFullScreen,
      navigationBarHidden: isFullScreen,
      autoHideHomeIndicator: isFullScreen,
    };
    navigation.setOptions(options);
  }, [navigation, orientation, isFullScreen]);

  useEffect(() => {
    if (orientation !== 'portrait_up') {
      return undefined;
    }
    const timer = setTimeout(() => setOrientation('default'), PORTRAIT_LOCK_DURATION_MS);
    return () => clearTimeout(timer);
  }, [orientation]);

  return { isFullScreen, enterFullScreen, exitFullScreen };
}
