import Cloud from 'lucide-react-native/icons/cloud';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BackupMeta } from '../../api/generated/types.gen';
import { useFavorites } from '../../favorites/FavoritesProvider';
import { useDateFormatter } from '../../i18n/use-date-formatter';
import { AppText } from '../components/AppText';
import { colors } from '../theme/colors';
import { spacing } from '../theme/metrics';
import { surfaces } from '../theme/surfaces';
import { useEffectiveWidth } from '../theme/TextScaleProvider';

// Below this width, the two summaries fit side by side only in their compact form.
const MIN_FULL_SIZE_WIDTH = 340;
const ICON_BY_COPY = { backup: Cloud, phone: Smartphone };

type Copy = keyof typeof ICON_BY_COPY;

interface BackupComparisonProps {
  backup: BackupMeta;
  replacedCopy: Copy;
}

/** The backup's date, and its counts beside those of this phone. */
export function BackupComparison({ backup, replacedCopy }: BackupComparisonProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateAndTime } = useDateFormatter();
  const { favorites, folders } = useFavorites(state => state.collection);
  return (
    <>
      <AppText color="textSecondary">
        {t('account.backup.done', { time: formatDateAndTime(backup.createdAt) })}
      </AppText>
      <View style={styles.copies}>
        <CopySummary
          copy="backup"
          songCount={backup.favorites}
          folderCount={backup.folders}
          isReplaced={replacedCopy === 'backup'}
        />
        <CopySummary
          copy="phone"
          songCount={favorites.length}
          folderCount={folders.length}
          isReplaced={replacedCopy === 'phone'}
        />
      </View>
    </>
  );
}

interface CopySummaryProps {
  copy: Copy;
  songCount: number;
  folderCount: number;
  isReplaced: boolean;
}

function CopySummary({ copy, songCount, folderCount, isReplaced }: CopySummaryProps): ReactNode {
  const { t } = useTranslation();
  const Icon = ICON_BY_COPY[copy];
  const isCompact = useEffectiveWidth() < MIN_FULL_SIZE_WIDTH;
  return (
    <View accessible testID={`${copy}-summary`} style={[surfaces.row, styles.summary]}>
      <View style={styles.heading}>
        {!isCompact && <Icon size={18} color={colors.primary} />}
        <AppText
          variant={isCompact ? 'caption' : 'button'}
          color="textSecondary"
          style={styles.label}
        >
          {t(`account.comparison.${copy}`)}
        </AppText>
      </View>
      <View>
        <AppText variant={isCompact ? 'title' : 'number'}>
          {t('common.songCount', { count: songCount })}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {t('favorites.folderCount', { count: folderCount })}
        </AppText>
      </View>
      <AppText variant="caption" color={isReplaced ? 'error' : 'success'}>
        {t(`account.comparison.${isReplaced ? 'replaced' : 'kept'}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  copies: { flexDirection: 'row', gap: spacing.sm },
  summary: { flex: 1, gap: spacing.xs, padding: spacing.md },
  label: { flexShrink: 1 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
