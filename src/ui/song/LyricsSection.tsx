import CloudOff from 'lucide-react-native/icons/cloud-off';
import TextAlignStart from 'lucide-react-native/icons/text-align-start';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLyrics } from '../../lyrics/use-lyrics';
import { useIsOnline } from '../../services/device-status';
import type { SongSummary } from '../../songs/song';
import { AppText } from '../components/AppText';
import { Notice } from '../components/Notice';
import { Section } from '../components/Section';
import { Skeleton, SkeletonBlock } from '../components/Skeleton';
import { TextButton } from '../components/TextButton';
import { CONTROL_HEIGHT, spacing } from '../theme/metrics';
import { surfaces } from '../theme/surfaces';

const COLLAPSED_LINE_COUNT = 6;

interface LyricsSectionProps {
  song: SongSummary;
  isRemoved: boolean;
}

export function LyricsSection({ song, isRemoved }: LyricsSectionProps): ReactNode {
  const { t } = useTranslation();
  const state = useLyrics(song, isRemoved);
  const isOnline = useIsOnline();
  return (
    <Section title={t('catalog.lyrics.heading')}>
      {state.status === 'loading' && (
        <Skeleton style={[surfaces.row, styles.skeleton]}>
          <SkeletonBlock width="55%" height={14} />
        </Skeleton>
      )}
      {state.status === 'available' && <CollapsibleLyrics lyrics={state.lyrics} />}
      {state.status === 'unavailable' && (
        <Notice icon={TextAlignStart} message={t('catalog.lyrics.unavailable')} />
      )}
      {state.status === 'needs_connection' && (
        <Notice
          icon={isOnline ? CloudOff : WifiOff}
          message={t('catalog.lyrics.unavailable')}
          detail={isOnline ? t('catalog.lyrics.loadFailed') : t('catalog.lyrics.needsConnection')}
          action={{ label: t('common.retry'), onPress: state.retry }}
        />
      )}
    </Section>
  );
}

function CollapsibleLyrics({ lyrics }: { lyrics: string }): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const lines = lyrics.split('\n');
  return (
    <View style={[surfaces.row, styles.card]}>
      <AppText selectable>
        {isExpanded ? lyrics : lines.slice(0, COLLAPSED_LINE_COUNT).join('\n')}
      </AppText>
      {lines.length > COLLAPSED_LINE_COUNT && (
        <TextButton
          label={isExpanded ? t('catalog.lyrics.showLess') : t('catalog.lyrics.showAll')}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { minHeight: CONTROL_HEIGHT, justifyContent: 'center', paddingHorizontal: spacing.lg },
  card: { padding: spacing.lg },
  toggle: {
    alignSelf: 'flex-start',
    alignItems: 'flex-start',
    marginBottom: -spacing.md,
    paddingHorizontal: 0,
  },
});
