import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BackupReview, ReviewDecision } from '../../backup/backup-review';
import { useBackup, useBackupStore } from '../../backup/BackupProvider';
import { isEmptyDifference } from '../../backup/compare-content';
import { useDateFormatter } from '../../i18n/use-date-formatter';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { ConfirmSheet } from '../components/ConfirmSheet';
import { Sheet } from '../components/Sheet';
import { useEffectiveWidth } from '../theme/TextScaleProvider';
import { BackupComparison, type Side } from './BackupComparison';
import { describeConflicts, describeDifference, formatReviewTitle } from './review-text';
import { TextGroupCards } from './TextGroupCards';
import { useBackupActions } from './use-backup-actions';

// Below this width, a subtitle would leave too little room for the comparison.
const MIN_WIDTH_FOR_SUBTITLE = 290;
const TEXT_NAMES = { upload: 'backup', restore: 'restore' } as const;

/** False if "Keep both" could only do what Replace does: nothing differs, or a blank phone restores. */
function canKeepBoth({ direction, phone, onlyInBackup, onlyOnPhone }: BackupReview): boolean {
  const isFirstRestore = direction === 'restore' && phone.collection.favorites.length === 0;
  return !isEmptyDifference(onlyOnPhone) || (!isFirstRestore && !isEmptyDifference(onlyInBackup));
}

function hasLoss({ direction, onlyInBackup, onlyOnPhone }: BackupReview): boolean {
  return !isEmptyDifference(direction === 'upload' ? onlyInBackup : onlyOnPhone);
}

/** Shows how the backup and the phone differ, before either replaces the other. */
export function BackupReviewSheet(): ReactNode {
  const { t } = useTranslation();
  const { formatDateAndTime } = useDateFormatter();
  const backupStore = useBackupStore();
  const question = useBackup(state => state.question);
  const { startBackup, startRestore } = useBackupActions();
  const isNarrow = useEffectiveWidth() < MIN_WIDTH_FOR_SUBTITLE;
  const [openSide, setOpenSide] = useState<Side>();
  const [showsConflicts, setShowsConflicts] = useState(false);
  const review = question?.status === 'review_required' ? question.review : undefined;
  const conflictGroups = review ? describeConflicts(t, review.merge.conflicts) : [];

  function closeReview(): void {
    backupStore.setState({ question: null });
    setShowsConflicts(false);
  }

  function submitChoice(choice: ReviewDecision['choice']): void {
    closeReview();
    if (review) {
      (review.direction === 'upload' ? startBackup : startRestore)({ review, choice });
    }
  }

  function describeOrigin({ backup, isFromOtherPhone }: BackupReview): string {
    return t(isFromOtherPhone ? 'account.comparison.fromOtherPhone' : 'account.backup.done', {
      time: formatDateAndTime(backup.meta.createdAt),
    });
  }

  const originText = review && describeOrigin(review);
  return (
    <>
      <Sheet
        isVisible={review !== undefined && !openSide && !showsConflicts}
        title={review && formatReviewTitle(t, review)}
        subtitle={isNarrow ? undefined : originText}
        onClose={closeReview}
        footer={
          review && (
            <ReviewButtons
              review={review}
              onKeepBoth={() =>
                conflictGroups.length > 0 ? setShowsConflicts(true) : submitChoice('keepBoth')
              }
              onReplace={() => submitChoice('replace')}
              onCancel={closeReview}
            />
          )
        }
      >
        {/* The warning comes first, so that it is in view where the sheet has to scroll. */}
        {review && hasLoss(review) && (
          <AppText color="error">{t(`account.${TEXT_NAMES[review.direction]}.warning`)}</AppText>
        )}
        {review && <BackupComparison review={review} onOpenSide={setOpenSide} />}
        {isNarrow && (
          <AppText variant="caption" color="textSecondary">
            {originText}
          </AppText>
        )}
      </Sheet>
      <Sheet
        isVisible={openSide !== undefined}
        title={openSide && t(`account.comparison.${openSide}`)}
        onClose={() => setOpenSide(undefined)}
        footer={
          <Button
            label={t('common.back')}
            variant="secondary"
            onPress={() => setOpenSide(undefined)}
          />
        }
      >
        {review && openSide && <TextGroupCards groups={describeDifference(t, review[openSide])} />}
      </Sheet>
      <ConfirmSheet
        isVisible={showsConflicts}
        title={t('account.keepBoth.conflictsTitle')}
        confirmLabel={t('account.keepBoth.confirm')}
        onConfirm={() => submitChoice('keepBoth')}
        onClose={() => setShowsConflicts(false)}
      >
        <TextGroupCards groups={conflictGroups} />
      </ConfirmSheet>
    </>
  );
}

interface ReviewButtonsProps {
  review: BackupReview;
  onKeepBoth: () => void;
  onReplace: () => void;
  onCancel: () => void;
}

function ReviewButtons({ review, onKeepBoth, onReplace, onCancel }: ReviewButtonsProps): ReactNode {
  const { t } = useTranslation();
  const songs = t('common.songCount', { count: review.merge.content.collection.favorites.length });
  const replaceVariant = hasLoss(review) ? 'secondaryDestructive' : 'secondary';
  return (
    <>
      {canKeepBoth(review) && (
        <Button label={t('account.keepBoth.action', { songs })} onPress={onKeepBoth} />
      )}
      <Button
        label={t(`account.${TEXT_NAMES[review.direction]}.confirm`)}
        variant={canKeepBoth(review) ? replaceVariant : 'primary'}
        onPress={onReplace}
      />
      <Button label={t('common.cancel')} variant="secondary" onPress={onCancel} />
    </>
  );
}
