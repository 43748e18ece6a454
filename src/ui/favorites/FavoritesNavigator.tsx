import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFavorites } from '../../favorites/FavoritesProvider';
import { CapsuleHeader } from '../components/CapsuleHeader';
import { Screen } from '../components/Screen';
import { UnloadedState } from '../components/StorageStates';
import { STACK_OPTIONS } from '../navigation/stack-options';
import { AddSongsScreen } from './AddSongsScreen';
import type { FavoritesStackParamList } from './favorites-routes';
import { FolderListScreen } from './FolderListScreen';
import { AllSongsScreen, FolderScreen } from './FolderScreen';

const Stack = createNativeStackNavigator<FavoritesStackParamList>();

export function FavoritesNavigator(): ReactNode {
  const { t } = useTranslation();
  const isLoaded = useFavorites(state => state.loadStatus === 'loaded');
  if (!isLoaded) {
    return (
      <Screen>
        <CapsuleHeader title={t('common.tabs.Favorites')} />
        <UnloadedState name="favorites" useCollection={useFavorites} />
      </Screen>
    );
  }
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="FolderList" component={FolderListScreen} />
      <Stack.Screen name="Folder" component={FolderScreen} />
      <Stack.Screen name="AllSongs" component={AllSongsScreen} />
      <Stack.Screen name="AddSongs" component={AddSongsScreen} />
    </Stack.Navigator>
  );
}
