import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSongSuggester } from '../../browse/use-song-suggester';
import { TextButton } from '../components/TextButton';
import { RandomSongSheet } from './RandomSongSheet';
import { useRandomPick } from './use-random-pick';

export function PickForMeButton(): ReactNode {
  const { t } = useTranslation();
  const suggester = useSongSuggester();
  const randomPick = useRandomPick();
  return (
    <>
      <TextButton
        label={t('browse.pick.action')}
        isDisabled={suggester === null}
        onPress={() => suggester && randomPick.startPicking(suggester)}
      />
      <RandomSongSheet {...randomPick} />
    </>
  );
}
