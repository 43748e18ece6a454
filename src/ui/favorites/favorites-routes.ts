import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type FavoritesStackParamList = {
  FolderList: undefined;
  AllSongs: undefined;
  Folder: { folderId: string };
  AddSongs: { folderId: string; initialQuery?: string };
};

export type FavoritesScreenProps<RouteName extends keyof FavoritesStackParamList> =
  NativeStackScreenProps<FavoritesStackParamList, RouteName>;

export type FavoritesNavigation = NativeStackNavigationProp<FavoritesStackParamList>;
