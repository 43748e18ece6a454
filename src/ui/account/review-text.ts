import type { TFunction } from 'i18next';

import { countPerformances } from '../../backup/backup-content';
import type { BackupReview } from '../../backup/backup-review';
import type { Difference } from '../../backup/compare-content';
import type { MergeConflicts } from '../../backup/merge-content';
import { formatNote } from '../../browse/notes';
import {
  MAX_FAVORITE_COUNT,
  MAX_FOLDER_COUNT,
  MAX_MEMO_LENGTH,
  MAX_SAVED_VIDEO_COUNT,
  type Favorite,
} from '../../favorites/collection';
import { formatSongName, formatSongTitle } from '../../songs/song-display';
import { joinCaption } from '../components/format-caption';
import { formatKeyOffset } from '../favorites/format-text';

const PREVIEW_TITLE_COUNT = 3;

export interface TextGroup {
  heading: string;
  lines: string[];
}

function omitEmptyGroups(groups: TextGroup[]): TextGroup[] {
  return groups.filter(group => group.lines.length > 0);
}

function formatTitle({ songSnapshot }: Favorite): string {
  return formatSongTitle(songSnapshot);
}

function listNames(records: Favorite[]): string[] {
  return records.map(({ songSnapshot }) => formatSongName(songSnapshot));
}

export function formatReviewTitle(t: TFunction, review: BackupReview): string {
  if (review.direction === 'restore') {
    const { favorites, folders } = review.phone.collection;
    return t('account.restore.confirmTitle', {
      songs: t('common.songCount', { count: favorites.length }),
      folders: t('favorites.folderCount', { count: folders.length }),
    });
  }
  const hasOtherSongs = review.onlyInBackup.favorites.length > 0;
  return t(hasOtherSongs ? 'account.backup.otherSongsTitle' : 'account.backup.confirmTitle');
}

/** Returns up to two lines, such as `야생화, 체념, 고해…` and `2 folders · 31 history entries`. */
export function summarizeDifference(t: TFunction, difference: Difference): string {
  const { favorites, editedFavorites, folders, history, highestNote } = difference;
  const titles = favorites.slice(0, PREVIEW_TITLE_COUNT).map(formatTitle).join(', ');
  const otherItems = joinCaption(
    folders.length > 0 && t('favorites.folderCount', { count: folders.length }),
    editedFavorites.length > 0 &&
      t('account.comparison.editCount', { count: editedFavorites.length }),
    history.songs.length > 0 &&
      t('account.comparison.performanceCount', { count: countPerformances(history) }),
    highestNote !== null && t('range.userNote'),
  );
  const ellipsis = favorites.length > PREVIEW_TITLE_COUNT ? '…' : '';
  return [titles + ellipsis, otherItems].filter(Boolean).join('\n');
}

export function describeDifference(t: TFunction, difference: Difference): TextGroup[] {
  const { favorites, editedFavorites, folders, history, highestNote } = difference;
  return omitEmptyGroups([
    { heading: t('account.comparison.folders'), lines: folders.map(folder => folder.name) },
    { heading: t('account.comparison.songs'), lines: listNames(favorites) },
    { heading: t('account.comparison.edits'), lines: listNames(editedFavorites) },
    {
      heading: t('history.title'),
      lines: history.songs.map(
        ({ song, performances }) =>
          `${formatSongTitle(song)} · ${t('history.times', { count: performances.length })}`,
      ),
    },
    { heading: t('range.userNote'), lines: highestNote === null ? [] : [formatNote(highestNote)] },
  ]);
}

export function describeConflicts(t: TFunction, conflicts: MergeConflicts): TextGroup[] {
  const { highestNote, excessPerformanceCount: count } = conflicts;
  return omitEmptyGroups([
    {
      heading: t('account.keepBoth.folders', { limit: MAX_FOLDER_COUNT }),
      lines: conflicts.folders.map(folder => folder.name),
    },
    {
      heading: t('account.keepBoth.favorites', { limit: MAX_FAVORITE_COUNT }),
      lines: listNames(conflicts.favorites),
    },
    {
      heading: t('account.keepBoth.memos', { limit: MAX_MEMO_LENGTH }),
      lines: conflicts.memos.map(({ favorite, text }) => `${formatTitle(favorite)}: ${text}`),
    },
    {
      heading: t('account.keepBoth.videos', { limit: MAX_SAVED_VIDEO_COUNT }),
      lines: conflicts.videos.map(
        ({ favorite, video }) => `${formatTitle(favorite)}: ${video.title}`,
      ),
    },
    {
      heading: t('account.keepBoth.keys'),
      lines: conflicts.keys.map(({ favorite, otherKeyOffset }) =>
        t('account.keepBoth.key', {
          song: formatTitle(favorite),
          phoneKey: formatKeyOffset(t, favorite.keyOffset),
          backupKey: formatKeyOffset(t, otherKeyOffset),
        }),
      ),
    },
    {
      heading: t('account.keepBoth.highestNote'),
      lines:
        highestNote === null ? [] : [t('account.keepBoth.note', { note: formatNote(highestNote) })],
    },
    {
      heading: t('account.keepBoth.history'),
      lines: count === 0 ? [] : [t('account.keepBoth.performances', { count })],
    },
  ]);
}
