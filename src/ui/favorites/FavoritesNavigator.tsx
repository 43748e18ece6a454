import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { useFavorites } from '../../favorites/FavoritesProvider';
import { STACK_OPTIONS } from '../navigation/stack-options';
import { AddSongsScreen } from './AddSongsScreen';
import type { FavoritesStackParamList } from './favorites-routes';
import { FolderListScreen } from './FolderListScreen';
import { AllSongsScreen, FolderScreen } from './FolderScreen';
import { UnreadableFavoritesScreen } from './UnreadableFavoritesScreen';

const Stack = createNativeStackNavigator<FavoritesStackParamList>();

export function FavoritesNavigator(): ReactNode {
  const isLoaded = useFavorites(state => state.loadStatus === 'loaded');
  if (!isLoaded) {
    return <UnreadableFavoritesScreen />;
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
