import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { ReviewItem } from '../../list-import/review';
import type { VideoRef } from '../../services/video-search';
import type { SavedSong } from '../../songs/saved-song';
import type { Playlist } from '../../videos/playlist';
import type { VideoSource } from '../../videos/video-source';

export type MainTabParamList = {
  Charts: undefined;
  Search: undefined;
  Favorites: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Main: NavigatorScreenParams<MainTabParamList> | undefined;
  /** `savedSong` follows the selected brand, and opens without the catalog. */
  SongDetail: { songId: string } | { savedSong: SavedSong };
  /** Lets the user choose which song of `brand` is `savedSong`. */
  MatchSong: { savedSong: SavedSong; brand: string };
  /** Lists the songs of `brand` that credit the performer. */
  Artist: { performerId: string; brand: string };
  /** `video` plays even if the list of `source` lacks it. Without one, the Player selects a video. */
  Player: { source: VideoSource; video?: VideoRef };
  Playlist: { playlist: Playlist };
  VideoResults: { query: string };
  PasteList: undefined;
  /** Matches the text of the list draft. */
  ListReview: undefined;
  ListLine: { item: ReviewItem };
  Queue: undefined;
  History: undefined;
  /** Opening it sends `query` to the server. */
  LyricsResults: { query: string };
  BrowseList: { listId: string };
  InMyRange: undefined;
  NoteFromSong: undefined;
};

export type RootScreenProps<RouteName extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  RouteName
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
