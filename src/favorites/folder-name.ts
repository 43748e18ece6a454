import { countGraphemes } from 'unicode-segmenter/grapheme';

import { favorites as englishMessages } from '../i18n/en/favorites';
import { favorites as koreanMessages } from '../i18n/ko/favorites';
import { FavoritesError, type FavoritesErrorCode } from './favorites-error';

/** Counted in grapheme clusters. */
export const MAX_FOLDER_NAME_LENGTH = 30;
/** The server's limit for a backup. One grapheme cluster can hold any number of code points. */
const MAX_FOLDER_NAME_CODE_POINT_COUNT = 400;

/** The default folder is displayed under one of these names, depending on the device language. */
const RESERVED_NAMES = [englishMessages.unsorted, koreanMessages.unsorted];

/** Zero-width space, word joiner, and the Hangul fillers after NFKC. */
const INVISIBLE_CHARACTERS = /[\u200B\u2060\u115F\u1160]/g;

export type FolderNameErrorCode = Extract<FavoritesErrorCode, `name_${string}`>;

export function normalizeFolderName(input: string): string {
  return input.normalize('NFC').replace(/\s+/g, ' ').trim();
}

function getComparisonKey(name: string): string {
  const visibleName = name.normalize('NFKC').replace(INVISIBLE_CHARACTERS, '');
  return normalizeFolderName(visibleName).toLowerCase().toUpperCase();
}

export function isSameFolderName(first: string, second: string): boolean {
  return getComparisonKey(first) === getComparisonKey(second);
}

export function findFolderNameError(
  input: string,
  otherFolders: { name: string }[],
): FolderNameErrorCode | null {
  const name = normalizeFolderName(input);
  const comparisonKey = getComparisonKey(name);
  if (comparisonKey === '') {
    return 'name_empty';
  }
  if (
    Array.from(name).length > MAX_FOLDER_NAME_CODE_POINT_COUNT ||
    countGraphemes(name) > MAX_FOLDER_NAME_LENGTH
  ) {
    return 'name_too_long';
  }
  const usedNames = [...RESERVED_NAMES, ...otherFolders.map(folder => folder.name)];
  return usedNames.map(getComparisonKey).includes(comparisonKey) ? 'name_duplicate' : null;
}

/** Returns the name to store for `input`, or throws `FavoritesError`. */
export function parseFolderName(input: string, otherFolders: { name: string }[]): string {
  const errorCode = findFolderNameError(input, otherFolders);
  if (errorCode) {
    throw new FavoritesError(errorCode, `Invalid folder name=${JSON.stringify(input)}`);
  }
  return normalizeFolderName(input);
}

export function assertUniqueFolderNames(folders: { name: string }[]): void {
  const names = folders.map(folder => folder.name);
  if (new Set(names.map(getComparisonKey)).size < names.length) {
    throw new FavoritesError('name_duplicate', `Duplicate in names=${JSON.stringify(names)}`);
  }
}
