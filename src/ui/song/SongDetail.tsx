import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getMainTitle, type SongSummary } from '../../songs/song';
import { CapsuleHeader } from '../components/CapsuleHeader';
import { ScreenScrollView } from '../components/ScreenScrollView';
import { FavoriteButton } from '../favorites/FavoriteButton';
import { KeyAndMemoSection } from '../favorites/KeyAndMemoSection';
import { RemovedSongNotice } from '../favorites/RemovedSongNotice';
import { ShareSongButton } from '../favorites/ShareSongButton';
import { MatchSection } from '../matches/MatchSection';
import { PlayVideoButton } from '../player/PlayVideoButton';
import { SongVideoSection } from '../player/SongVideoSection';
import { AddToQueueButton } from '../queue/AddToQueueButton';
import { HighestNoteSection } from '../range/HighestNoteSection';
import { spacing } from '../theme/metrics';
import { LyricsSection } from './LyricsSection';
import { MachineNumberCard } from './MachineNumberCard';
import { OtherNamesSection } from './OtherNamesSection';
import { OtherVersionsSection } from './OtherVersionsSection';
import { SongHeading } from './SongHeading';

// The scroll offset at which the first line of the large title is under the header.
const HEADER_TITLE_OFFSET = 52;

interface SongDetailProps {
  song: SongSummary;
  /** `song` was saved, and its number has left the catalog or belongs to another song. */
  isRemoved?: boolean;
}

export function SongDetail({ song, isRemoved = false }: SongDetailProps): ReactNode {
  const navigation = useNavigation();
  const [showsHeaderTitle, setShowsHeaderTitle] = useState(false);

  return (
    <>
      <CapsuleHeader
        title={showsHeaderTitle ? getMainTitle(song) : undefined}
        onBack={navigation.goBack}
      >
        <ShareSongButton song={song} />
        <FavoriteButton song={song} />
      </CapsuleHeader>
      <ScreenScrollView
        testID="song-detail"
        // iOS otherwise leaves the focused memo field under the keyboard.
        automaticallyAdjustKeyboardInsets
        scrollEventThrottle={32}
        onScroll={event =>
          setShowsHeaderTitle(event.nativeEvent.contentOffset.y > HEADER_TITLE_OFFSET)
        }
      >
        <SongHeading song={song} />
        {isRemoved && <RemovedSongNotice />}
        <MachineNumberCard song={song}>
          <View style={styles.buttons}>
            <View style={styles.playButton}>
              <PlayVideoButton song={song} />
            </View>
            <AddToQueueButton song={song} />
          </View>
        </MachineNumberCard>
        <MatchSection song={song} />
        <HighestNoteSection song={song} />
        <KeyAndMemoSection song={song} />
        <OtherVersionsSection song={song} />
        <OtherNamesSection song={song} />
        <LyricsSection song={song} isRemoved={isRemoved} />
        <SongVideoSection song={song} />
      </ScreenScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  playButton: { flex: 1 },
});
