import CheckCheck from 'lucide-react-native/icons/check-check';
import Cloud from 'lucide-react-native/icons/cloud';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BackupReview } from '../../backup/backup-review';
import { isEmptyDifference } from '../../backup/compare-content';
import { AppText } from '../components/AppText';
import { RowCard } from '../components/Card';
import { CardRow } from '../components/CardRow';
import { summarizeDifference } from './review-text';

const SIDES = [
  { side: 'onlyInBackup', icon: Cloud },
  { side: 'onlyOnPhone', icon: Smartphone },
] as const;

export type Side = (typeof SIDES)[number]['side'];

interface BackupComparisonProps {
  review: BackupReview;
  onOpenSide: (side: Side) => void;
}

/** A row for each side that has something of its own, and one for the songs of both. */
export function BackupComparison({ review, onOpenSide }: BackupComparisonProps): ReactNode {
  const { t } = useTranslation();
  const sharedCount =
    review.phone.collection.favorites.length - review.onlyOnPhone.favorites.length;
  return (
    <RowCard>
      {SIDES.filter(({ side }) => !isEmptyDifference(review[side])).map(({ side, icon }) => (
        <CardRow
          key={side}
          icon={icon}
          title={t(`account.comparison.${side}`)}
          detail={summarizeDifference(t, review[side])}
          onPress={() => onOpenSide(side)}
        >
          <SongCount count={review[side].favorites.length} />
        </CardRow>
      ))}
      {sharedCount > 0 && (
        <CardRow icon={CheckCheck} title={t('account.comparison.inBoth')}>
          <SongCount count={sharedCount} />
          <View style={styles.chevronSpace} />
        </CardRow>
      )}
    </RowCard>
  );
}

function SongCount({ count }: { count: number }): ReactNode {
  const { t, i18n } = useTranslation();
  return (
    count > 0 && (
      <AppText variant="title" aria-label={t('common.songCount', { count })}>
        {count.toLocaleString(i18n.language)}
      </AppText>
    )
  );
}

const styles = StyleSheet.create({
  chevronSpace: { width: 20 },
});
