import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type FavoritesStackParamList = {
  FolderList: undefined;
  Folder: { folderId: string };
};

export type FavoritesScreenProps<RouteName extends keyof FavoritesStackParamList> =
  NativeStackScreenProps<FavoritesStackParamList, RouteName>;
