import { v4 as generateUuid } from 'uuid';

import { addSongMatches } from '../songs/song-matches';
import { hashContent, type BackupContent } from './backup-content';
import { findDifference, type Difference } from './compare-content';
import { mergeContent, type ContentMerge } from './merge-content';
import type { StoredBackup } from './remote-backup';

/** What the user sees before one side replaces the other. */
export interface BackupReview {
  direction: 'upload' | 'restore';
  backup: StoredBackup;
  phone: BackupContent;
  onlyInBackup: Difference;
  onlyOnPhone: Difference;
  /** The result of "Keep both". */
  merge: ContentMerge;
  /** Another upload has replaced the backup that this phone made or restored. */
  isFromOtherPhone: boolean;
}

export interface ReviewDecision {
  review: BackupReview;
  choice: 'replace' | 'keepBoth';
}

/** Returns the phone's content after a restore. A backup of release 1.0.0 has only favorites. */
export function getRestoredContent(backup: StoredBackup, phone: BackupContent): BackupContent {
  return {
    ...(backup.hasHistory ? backup.content : phone),
    collection: backup.content.collection,
    // The matches of other songs stay, because the backup has only those of favorites.
    matches: addSongMatches({ matches: phone.matches }, backup.content.matches).matches,
  };
}

export function createReview(
  fields: Pick<BackupReview, 'direction' | 'backup' | 'phone' | 'isFromOtherPhone'>,
): BackupReview {
  const { direction, backup, phone } = fields;
  const replacement = direction === 'restore' ? getRestoredContent(backup, phone) : backup.content;
  return {
    ...fields,
    onlyInBackup: findDifference(backup.content, phone),
    onlyOnPhone: findDifference(phone, replacement),
    merge: mergeContent(phone, backup.content, generateUuid),
  };
}

/** False if either side changed after the user saw it, so that the decision no longer applies. */
export function isReviewCurrent(
  review: BackupReview,
  backup: StoredBackup | null,
  phone: BackupContent,
): boolean {
  return (
    review.backup.meta.etag === backup?.meta.etag &&
    hashContent(review.phone) === hashContent(phone)
  );
}
