import {
  NavigationContainer,
  useNavigationContainerRef,
  type InitialState,
  type Theme,
} from '@react-navigation/native';
import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { logError } from '../../logging/logger';
import { useServices } from '../../services/ServicesContext';
import { readOpenScreen, writeOpenScreen } from './open-screen';

interface LaunchState {
  initialState: InitialState | undefined;
}

const LaunchStateContext = createContext<LaunchState | undefined>(undefined);

/** Reads the stored navigation state concurrently with the stores of `children`. */
export function LaunchStateProvider({ children }: { children: ReactNode }): ReactNode {
  const { keyValueStorage } = useServices();
  const [launchState, setLaunchState] = useState<LaunchState>();

  useEffect(() => {
    readOpenScreen(keyValueStorage)
      .catch(logError)
      .then(state => setLaunchState({ initialState: state ?? undefined }));
  }, [keyValueStorage]);

  return <LaunchStateContext value={launchState}>{children}</LaunchStateContext>;
}

interface RestoredNavigationContainerProps {
  theme: Theme;
  children: ReactNode;
}

/** Opens on the screen that was open a short time ago, and stores each change of screen. */
export function RestoredNavigationContainer(props: RestoredNavigationContainerProps): ReactNode {
  const { keyValueStorage } = useServices();
  const launchState = useContext(LaunchStateContext);
  const navigationRef = useNavigationContainerRef();
  const [saveState] = useState(() => () => {
    const state = navigationRef.current?.getRootState();
    if (state) {
      writeOpenScreen(keyValueStorage, state).catch(logError);
    }
  });

  // Renews `savedAt` when the app leaves the foreground, so that the TTL starts then.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', saveState);
    return () => subscription.remove();
  }, [saveState]);

  return (
    launchState && (
      <NavigationContainer
        {...props}
        ref={navigationRef}
        initialState={launchState.initialState}
        onStateChange={saveState}
      />
    )
  );
}
