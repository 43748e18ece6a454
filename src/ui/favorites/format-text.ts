import type { TFunction } from 'i18next';

import type { Folder } from '../../favorites/collection';

/** Without `folder` it names the list of all songs. */
export function formatFolderName(t: TFunction, folder: Folder | undefined): string {
  if (!folder) {
    return t('favorites.allSongs');
  }
  return folder.isDefault ? t('favorites.unsorted') : folder.name;
}

export function formatKeyOffset(t: TFunction, keyOffset: number): string {
  if (keyOffset === 0) {
    return t('favorites.originalKey');
  }
  return t('favorites.keyOffset', { offset: `${keyOffset > 0 ? '+' : '−'}${Math.abs(keyOffset)}` });
}

/** Returns undefined for the original key, which a row does not mention. */
export function formatChangedKey(t: TFunction, keyOffset = 0): string | undefined {
  return keyOffset === 0 ? undefined : formatKeyOffset(t, keyOffset);
}
