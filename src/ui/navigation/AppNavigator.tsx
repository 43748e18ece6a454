import { DarkTheme, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { AccountOverlays } from '../account/AccountOverlays';
import { BrowseListScreen } from '../browse/BrowseListScreen';
import { HistoryScreen } from '../history/HistoryScreen';
import { ListLineScreen } from '../list-import/ListLineScreen';
import { ListReviewScreen } from '../list-import/ListReviewScreen';
import { PasteListScreen } from '../list-import/PasteListScreen';
import { MatchSongScreen } from '../matches/MatchSongScreen';
import { PlayerScreen } from '../player/PlayerScreen';
import { PlaylistScreen } from '../player/PlaylistScreen';
import { VideoResultsScreen } from '../player/VideoResultsScreen';
import { QueueScreen } from '../queue/QueueScreen';
import { InMyRangeScreen } from '../range/InMyRangeScreen';
import { NoteFromSongScreen } from '../range/NoteFromSongScreen';
import { LyricsResultsScreen } from '../search/LyricsResultsScreen';
import { SongActionsProvider } from '../song-actions/SongActionsProvider';
import { ArtistScreen } from '../song/ArtistScreen';
import { SongDetailScreen } from '../song/SongDetailScreen';
import { colors } from '../theme/colors';
import { MainTabs } from './MainTabs';
import { RestoredNavigationContainer } from './RestoredNavigationContainer';
import type { RootStackParamList } from './routes';
import { STACK_OPTIONS } from './stack-options';

const Stack = createNativeStackNavigator<RootStackParamList>();

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background, primary: colors.primary },
};

export function AppNavigator(): ReactNode {
  return (
    <RestoredNavigationContainer theme={NAVIGATION_THEME}>
      <SongActionsProvider>
        <Stack.Navigator
          screenOptions={{ ...STACK_OPTIONS, orientation: 'portrait_up', statusBarStyle: 'light' }}
        >
          <Stack.Screen name="Main" component={MainTabs} />
          <Stack.Screen name="SongDetail" component={SongDetailScreen} />
          <Stack.Screen name="MatchSong" component={MatchSongScreen} />
          <Stack.Screen name="Artist" component={ArtistScreen} />
          <Stack.Screen name="Player" component={PlayerScreen} />
          <Stack.Screen name="Playlist" component={PlaylistScreen} />
          <Stack.Screen name="VideoResults" component={VideoResultsScreen} />
          <Stack.Screen name="Queue" component={QueueScreen} />
          <Stack.Screen name="History" component={HistoryScreen} />
          <Stack.Screen name="LyricsResults" component={LyricsResultsScreen} />
          <Stack.Screen name="BrowseList" component={BrowseListScreen} />
          <Stack.Screen name="InMyRange" component={InMyRangeScreen} />
          <Stack.Screen name="NoteFromSong" component={NoteFromSongScreen} />
          <Stack.Screen name="PasteList" component={PasteListScreen} />
          <Stack.Screen name="ListReview" component={ListReviewScreen} />
          <Stack.Screen name="ListLine" component={ListLineScreen} />
        </Stack.Navigator>
      </SongActionsProvider>
      <AccountOverlays />
    </RestoredNavigationContainer>
  );
}
