import Clapperboard from 'lucide-react-native/icons/clapperboard';
import MicVocal from 'lucide-react-native/icons/mic-vocal';
import Music from 'lucide-react-native/icons/music';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { findMainAlias, findReadableTitle, getReadableSeries } from '../../songs/readable-names';
import { getMainTitle } from '../../songs/song';
import { listTrueAliases, type DisplayedSong } from '../../songs/song-display';
import { RowCard } from '../components/Card';
import { CardRow } from '../components/CardRow';
import { joinCaption } from '../components/format-caption';
import { Section } from '../components/Section';

/** The aliases that `SongHeading` omits, because they would push the number off a small screen. */
export function OtherNamesSection({ song }: { song: DisplayedSong }): ReactNode {
  const {
    t,
    i18n: { language },
  } = useTranslation();
  const { performers = [], titleAliases = [], series, seriesAliases = [] } = song;
  const displayedTitles = [song.subtitle, findReadableTitle(song, language)];
  const displayedSeries = getReadableSeries(song, language) ?? '';

  const rows = [
    {
      icon: Music,
      title: getMainTitle(song),
      detail: joinCaption(...titleAliases.filter(alias => !displayedTitles.includes(alias))),
    },
    ...performers.map(performer => {
      const mainAlias = findMainAlias(performer, song, language);
      const aliases = listTrueAliases(performer, song).filter(alias => alias !== mainAlias);
      return { icon: MicVocal, title: performer.name, detail: joinCaption(...aliases) };
    }),
    {
      icon: Clapperboard,
      title: displayedSeries,
      detail: joinCaption(...[series, ...seriesAliases].filter(name => name !== displayedSeries)),
    },
  ].filter(row => row.detail !== undefined);

  if (rows.length === 0) {
    return null;
  }

  return (
    <Section title={t('catalog.song.otherNames')}>
      <RowCard>
        {rows.map((row, index) => (
          <CardRow key={index} {...row} />
        ))}
      </RowCard>
    </Section>
  );
}
