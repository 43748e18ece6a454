import type { LucideIcon } from 'lucide-react-native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Beer from 'lucide-react-native/icons/beer';
import BoomBox from 'lucide-react-native/icons/boom-box';
import CassetteTape from 'lucide-react-native/icons/cassette-tape';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Disc from 'lucide-react-native/icons/disc';
import Disc3 from 'lucide-react-native/icons/disc-3';
import Gem from 'lucide-react-native/icons/gem';
import Globe from 'lucide-react-native/icons/globe';
import Guitar from 'lucide-react-native/icons/guitar';
import Headphones from 'lucide-react-native/icons/headphones';
import Heart from 'lucide-react-native/icons/heart';
import ListMusic from 'lucide-react-native/icons/list-music';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Turntable from 'lucide-react-native/icons/turntable';
import Users from 'lucide-react-native/icons/users';

import type { BrowseList } from '../../catalog/browse-lists';
import { ARTWORK_GRADIENTS } from '../theme/colors';
import { getArtworkGradient } from '../theme/get-artwork-gradient';

export interface ListAppearance {
  icon: LucideIcon;
  gradient: readonly [lightColor: string, darkColor: string];
}

const [RED, ORANGE, INDIGO, TEAL, PURPLE, GOLD, BLUE, PINK] = ARTWORK_GRADIENTS;

/** By the IDs of the server's derived and default lists; see docs/import.md. */
const BUILT_IN_APPEARANCES = new Map<string, ListAppearance>([
  ['duets', { icon: Users, gradient: RED }],
  ['drama-film', { icon: Clapperboard, gradient: INDIGO }],
  ['pop', { icon: Globe, gradient: TEAL }],
  ['j-pop-anime', { icon: Sparkles, gradient: PINK }],
  ['trot', { icon: Disc3, gradient: GOLD }],
  ['ballad', { icon: Heart, gradient: BLUE }],
  ['rock', { icon: Guitar, gradient: ORANGE }],
  ['hip-hop', { icon: BoomBox, gradient: TEAL }],
  ['company-night', { icon: Beer, gradient: GOLD }],
  ['wedding', { icon: Gem, gradient: PINK }],
  ['last-song', { icon: MoonStar, gradient: INDIGO }],
  ['1980s', { icon: Turntable, gradient: ORANGE }],
  ['1990s', { icon: CassetteTape, gradient: PURPLE }],
  ['2000s', { icon: Disc, gradient: BLUE }],
  ['2010s', { icon: Headphones, gradient: RED }],
  ['2020s', { icon: Smartphone, gradient: TEAL }],
]);

export const RANGE_APPEARANCE: ListAppearance = { icon: AudioLines, gradient: PURPLE };

export function isBuiltInList({ id }: BrowseList): boolean {
  return BUILT_IN_APPEARANCES.has(id);
}

export function getListAppearance({ id }: BrowseList): ListAppearance {
  return BUILT_IN_APPEARANCES.get(id) ?? { icon: ListMusic, gradient: getArtworkGradient(id) };
}

export function getListName({ nameKo, nameEn }: BrowseList, language: string): string {
  return language === 'ko' ? nameKo : nameEn;
}
