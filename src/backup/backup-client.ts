import { hasOtherAccountData, type AccountClient } from '../account/account-client';
import type { BackupMeta } from '../api/generated/types.gen';
import type { EditResult } from '../favorites/favorites-store';
import { NO_BACKUP_SETTINGS, type Settings } from '../settings/settings';
import { createTaskQueue } from '../storage/task-queue';
import { hashContent, type BackupContent } from './backup-content';
import { BACKUP_VERSION } from './backup-format';
import {
  createReview,
  getRestoredContent,
  isReviewCurrent,
  type BackupReview,
  type ReviewDecision,
} from './backup-review';
import { findDifference, isEmptyDifference, isLargeLoss } from './compare-content';
import {
  getPhoneContent,
  hasDamageNotice,
  loadPhoneContent,
  replacePhoneContent,
  type PhoneStores,
} from './phone-content';
import { createRemoteBackup, type StoredBackup } from './remote-backup';

// An attempt is repeated when another phone uploads during it.
const MAX_ATTEMPT_COUNT = 3;

export type BackupQuestion =
  /** The caller repeats its call with the user's `ReviewDecision`. */
  | { status: 'review_required'; review: BackupReview }
  /** The phone can hold another person's data. The caller repeats its call after `confirmAccount`. */
  | { status: 'other_account' };

export type BackupResult =
  | BackupQuestion
  | EditResult
  | { status: 'uploaded'; createdAt: string }
  | { status: 'unchanged' | 'no_favorites' | 'not_found' | 'newer_version' | 'unreadable' };

/** Its calls run one at a time. */
export interface BackupClient {
  /** Resolves to null if the server has no backup. */
  fetchStatus(): Promise<BackupMeta | null>;
  uploadBackup(decision?: ReviewDecision): Promise<BackupResult>;
  /** For automatic backup. It sends nothing without changes, and accepts the loss of a few records. */
  uploadChanges(): Promise<BackupResult>;
  restoreBackup(decision?: ReviewDecision): Promise<BackupResult>;
  confirmAccount(): Promise<void>;
}

/** Resolves to null if the backup changed during the call, which is then repeated. */
type Operation = (
  backup: StoredBackup | null,
  phone: BackupContent,
) => Promise<BackupResult | null>;

/** Returns the settings that record a backup which this phone made or restored. */
function describeOwnBackup({ meta, content }: StoredBackup): Partial<Settings> {
  return { lastBackupAt: meta.createdAt, backupHash: hashContent(content), uploadHash: null };
}

export function createBackupClient(
  accountClient: AccountClient,
  stores: PhoneStores,
): BackupClient {
  const remoteBackup = createRemoteBackup(accountClient);
  const enqueueTask = createTaskQueue();
  const getSettings = stores.settingsStore.getState;
  const { updateSettings } = getSettings();

  async function fetchStatus(): Promise<BackupMeta | null> {
    const meta = await remoteBackup.fetchMeta();
    const { lastBackupAt, backupHash } = getSettings();
    if (meta === null && (lastBackupAt !== null || backupHash !== null)) {
      // The account was deleted, and automatic backup must not upload its data again.
      await updateSettings(NO_BACKUP_SETTINGS);
    }
    return meta;
  }

  /** Recognizes the upload of this phone whose response was lost. */
  async function downloadBackup(meta: BackupMeta): Promise<StoredBackup | null> {
    const backup = await remoteBackup.download(meta);
    const { uploadHash } = getSettings();
    if (backup && uploadHash !== null && uploadHash === hashContent(backup.content)) {
      await updateSettings(describeOwnBackup(backup));
    }
    return backup;
  }

  /** `operation` gets the phone's content as it is after the download, with the edits meanwhile. */
  async function runOnBothSides(operation: Operation): Promise<BackupResult> {
    if (!(await loadPhoneContent(stores))) {
      return { status: 'unreadable' };
    }
    for (let attemptCount = 0; attemptCount < MAX_ATTEMPT_COUNT; attemptCount++) {
      const meta = await fetchStatus();
      if (meta && meta.version > BACKUP_VERSION) {
        return { status: 'newer_version' };
      }
      const backup = meta && (await downloadBackup(meta));
      const result = meta && !backup ? null : await operation(backup, getPhoneContent(stores));
      if (result) {
        return result;
      }
    }
    throw new Error(`The backup changed during each of attemptCount=${MAX_ATTEMPT_COUNT} attempts`);
  }

  function isOwnBackup({ meta, content, hasHistory }: StoredBackup): boolean {
    const { lastBackupAt, backupHash } = getSettings();
    // Release 1.0.0 stored no hash, and the history in its backup is that of another phone.
    const isLastBackup = meta.createdAt === lastBackupAt && (backupHash !== null || !hasHistory);
    return isLastBackup || backupHash === hashContent(content);
  }

  function requireReview(
    direction: BackupReview['direction'],
    backup: StoredBackup,
    phone: BackupContent,
  ): BackupResult {
    const isFromOtherPhone = getSettings().backupHash !== null && !isOwnBackup(backup);
    const review = createReview({ direction, backup, phone, isFromOtherPhone });
    return { status: 'review_required', review };
  }

  function isSafeToReplace(
    backup: StoredBackup,
    phone: BackupContent,
    allowsSmallLoss = true,
  ): boolean {
    const onlyInBackup = findDifference(backup.content, phone);
    if (!isOwnBackup(backup)) {
      return [onlyInBackup, findDifference(phone, backup.content)].every(isEmptyDifference);
    }
    return allowsSmallLoss && !hasDamageNotice(stores)
      ? !isLargeLoss(onlyInBackup, backup.content, phone)
      : isEmptyDifference(onlyInBackup);
  }

  function hasFewerRecords({ collection }: BackupContent, { meta }: StoredBackup): boolean {
    return collection.favorites.length < meta.favorites || collection.folders.length < meta.folders;
  }

  async function upload(
    content: BackupContent,
    backup: StoredBackup | null,
  ): Promise<BackupResult | null> {
    if (content.collection.favorites.length === 0) {
      return { status: 'no_favorites' };
    }
    const uploadHash = hashContent(content);
    await updateSettings({ uploadHash });
    const meta = await remoteBackup.upload(content, backup?.meta ?? null);
    if (meta === null) {
      return null;
    }
    await updateSettings({
      lastBackupAt: meta.createdAt,
      backupHash: uploadHash,
      uploadHash: null,
    });
    return { status: 'uploaded', createdAt: meta.createdAt };
  }

  function keepBoth({ backup, merge }: BackupReview): Promise<EditResult> {
    return replacePhoneContent(stores, merge.content, describeOwnBackup(backup));
  }

  async function uploadBackup(decision?: ReviewDecision): Promise<BackupResult> {
    if (getSettings().userId !== null && hasOtherAccountData(getSettings())) {
      return { status: 'other_account' };
    }
    const { loadStatus, collection } = stores.favoritesStore.getState();
    if (!decision && loadStatus === 'loaded' && collection.favorites.length === 0) {
      return { status: 'no_favorites' };
    }
    return runOnBothSides(async (backup, phone) => {
      if (decision && isReviewCurrent(decision.review, backup, phone)) {
        const result = decision.choice === 'keepBoth' ? await keepBoth(decision.review) : undefined;
        return result?.status === 'failed' ? result : upload(getPhoneContent(stores), backup);
      }
      // An outdated "Keep both" must not end as a replacement.
      const allowsSmallLoss = decision === undefined;
      return backup &&
        (hasFewerRecords(phone, backup) || !isSafeToReplace(backup, phone, allowsSmallLoss))
        ? requireReview('upload', backup, phone)
        : upload(phone, backup);
    });
  }

  async function uploadChanges(): Promise<BackupResult> {
    const isLoaded = await loadPhoneContent(stores);
    const { backupHash, uploadHash } = getSettings();
    if (isLoaded && uploadHash === null && hashContent(getPhoneContent(stores)) === backupHash) {
      return { status: 'unchanged' };
    }
    if (hasOtherAccountData(getSettings())) {
      return { status: 'other_account' };
    }
    return runOnBothSides(async (backup, phone) => {
      if (getSettings().automaticBackup !== 'on') {
        return { status: 'unchanged' };
      }
      return backup && !isSafeToReplace(backup, phone)
        ? requireReview('upload', backup, phone)
        : upload(phone, backup);
    });
  }

  function replaceWithBackup(backup: StoredBackup, phone: BackupContent): Promise<EditResult> {
    const keepsHistory = !backup.hasHistory && phone.history.songs.length > 0;
    return replacePhoneContent(stores, getRestoredContent(backup, phone), {
      ...describeOwnBackup(backup),
      ...(!keepsHistory && { previousAccountHashes: [] }),
    });
  }

  function restoreBackup(decision?: ReviewDecision): Promise<BackupResult> {
    return runOnBothSides(async (backup, phone) => {
      if (backup === null) {
        return { status: 'not_found' };
      }
      if (!decision || !isReviewCurrent(decision.review, backup, phone)) {
        return requireReview('restore', backup, phone);
      }
      return decision.choice === 'keepBoth'
        ? keepBoth(decision.review)
        : replaceWithBackup(backup, phone);
    });
  }

  return {
    fetchStatus: () => enqueueTask(fetchStatus),
    uploadBackup: decision => enqueueTask(() => uploadBackup(decision)),
    uploadChanges: () => enqueueTask(uploadChanges),
    restoreBackup: decision => enqueueTask(() => restoreBackup(decision)),
    confirmAccount: () => updateSettings({ previousAccountHashes: [] }),
  };
}
