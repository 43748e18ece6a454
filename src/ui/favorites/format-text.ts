import type { TFunction } from 'i18next';

import type { Folder } from '../../favorites/collection';
import type { SongSnapshot } from '../../songs/saved-song';

export function formatFolderName(t: TFunction, folder: Folder): string {
  return folder.isDefault ? t('favorites.unsorted') : folder.name;
}

export function formatKeyOffset(t: TFunction, keyOffset: number): string {
  if (keyOffset === 0) {
    return t('favorites.originalKey');
  }
  return t('favorites.keyOffset', { offset: `${keyOffset > 0 ? '+' : '−'}${Math.abs(keyOffset)}` });
}

export function formatSongName({ title, artist }: SongSnapshot): string {
  return artist ? `${title} · ${artist}` : title;
}
