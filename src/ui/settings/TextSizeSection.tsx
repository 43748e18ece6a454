import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useCharts } from '../../catalog/use-songs';
import { useSettings } from '../../settings/SettingsProvider';
import { Card } from '../components/Card';
import { Section } from '../components/Section';
import { SegmentedControl } from '../components/SegmentedControl';
import { SongRow } from '../components/SongRow';
import { colors } from '../theme/colors';
import { spacing } from '../theme/metrics';
import { TEXT_SCALE_MULTIPLIERS } from '../theme/typography';

const TEXT_SCALES = ['S', 'M', 'L'] as const;

export function TextSizeSection(): ReactNode {
  const { t } = useTranslation();
  const selectedScale = useSettings(settings => settings.textScale);
  const updateSettings = useSettings(settings => settings.updateSettings);
  const sampleSong = useCharts().popular[0] ?? {
    title: t('settings.sampleSong.title'),
    artist: t('settings.sampleSong.artist'),
    id: 'tj-12345',
    brand: 'TJ',
    number: '12345',
    equivalentSongs: [],
  };

  return (
    <Section title={t('settings.textSize')}>
      <Card style={styles.card}>
        <SegmentedControl
          label={t('settings.textSize')}
          options={TEXT_SCALES.map(scale => ({
            value: scale,
            label: t(`settings.textScales.${scale}`),
            textMultiplier: TEXT_SCALE_MULTIPLIERS[scale],
          }))}
          selectedValue={selectedScale}
          onSelect={textScale => updateSettings({ textScale })}
          style={styles.segments}
        />
        <SongRow song={sampleSong} />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.sm },
  segments: { borderWidth: 0, backgroundColor: colors.surfaceInset },
});
