import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { Playlist } from '../../videos/playlist';
import type { MenuItem } from '../components/MenuSheet';
import { usePushScreen } from '../navigation/use-push-screen';

/** Returns a function that builds the Practice action of a `playlist` that has a song. */
export function usePracticeAction(): (playlist: Playlist) => MenuItem {
  const { t } = useTranslation();
  const pushScreen = usePushScreen();
  return playlist => ({
    icon: Play,
    label: t('videos.playlist.practice'),
    onPress: () => {
      Keyboard.dismiss();
      pushScreen('Playlist', { playlist });
    },
  });
}
