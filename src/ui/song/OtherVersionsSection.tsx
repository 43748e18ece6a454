import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSongLookup } from '../../catalog/use-songs';
import type { DisplayedSong } from '../../songs/song-display';
import { RowCard } from '../components/Card';
import { Section } from '../components/Section';
import { VersionRow } from './VersionRow';

/** The other listings of the song's work on its brand. Hidden until the catalog is complete. */
export function OtherVersionsSection({ song }: { song: DisplayedSong }): ReactNode {
  const { t } = useTranslation();
  const songLookup = useSongLookup();
  const workSongs =
    songLookup && song.workId ? songLookup.listWorkSongs(song.workId, song.brand) : [];
  const versions = workSongs.filter(({ id, workId }) => id !== song.id && workId === song.workId);
  if (versions.length === 0) {
    return null;
  }

  return (
    <Section title={t('catalog.song.otherVersions')}>
      <RowCard>
        {versions.map(version => (
          <VersionRow key={version.id} song={version} parentSong={song} />
        ))}
      </RowCard>
    </Section>
  );
}
