import Search from 'lucide-react-native/icons/search';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useListDraft } from '../../list-import/ListDraftProvider';
import { useBrandSearch } from '../../search/SearchProvider';
import { createSongSummary, getSongId } from '../../songs/saved-song';
import type { SongSummary } from '../../songs/song';
import { CapsuleHeader } from '../components/CapsuleHeader';
import { EmptyState } from '../components/EmptyState';
import { RadioMark } from '../components/RadioMark';
import { Screen } from '../components/Screen';
import type { RootScreenProps } from '../navigation/routes';
import { useOwnSongIds } from '../search/use-own-song-ids';
import { SavedSongRow } from '../song/SavedSongRow';
import { SongChooser } from '../song/SongChooser';
import { quoteLine } from './pasted-text';

/** Lets the user choose the song of one line, among its candidates or by a search. */
export function ListLineScreen({ navigation, route }: RootScreenProps<'ListLine'>): ReactNode {
  const { item } = route.params;
  const { t } = useTranslation();
  const addChoices = useListDraft(state => state.addChoices);
  const [ownSongIds] = useState(useOwnSongIds());
  const search = useBrandSearch(ownSongIds);
  const currentId = item.song && getSongId(item.song);
  const suggestions = useMemo(() => {
    const songs = [...(item.song ? [item.song] : []), ...item.candidates].map(createSongSummary);
    return songs.filter((song, index) => index === 0 || song.id !== currentId);
  }, [item, currentId]);

  function chooseSong(song: SongSummary): void {
    // The second tap of a double tap must not also leave the review.
    if (navigation.isFocused()) {
      addChoices({ [item.key]: { song, isSelected: true } });
      navigation.goBack();
    }
  }

  return (
    <Screen>
      <CapsuleHeader
        title={t('listImport.chooseSong')}
        subtitle={quoteLine(item.entry.text)}
        onBack={navigation.goBack}
      />
      <SongChooser
        search={search}
        initialQuery={item.song ? '' : item.entry.songText.replace(/\s+/g, ' ')}
        suggestions={suggestions}
        suggestionsLabel={t('listImport.candidates')}
        emptyState={<EmptyState icon={Search} title={t('favorites.searchToAdd')} />}
        renderRow={(song, terms) => {
          const isChosen = item.isSelected && song.id === currentId;
          return (
            <SavedSongRow
              savedSong={song}
              terms={terms}
              role="radio"
              aria-checked={isChosen}
              leading={<RadioMark isChecked={isChosen} />}
              onPress={() => chooseSong(song)}
            />
          );
        }}
      />
    </Screen>
  );
}
