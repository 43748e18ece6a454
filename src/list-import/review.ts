import type { SavedSong } from '../songs/saved-song';
import type { ItemStatus, ListItem } from './match-list';
import type { ListSong } from './save-list';

/** What the user decided for one item. It is kept after a change of the brand. */
export interface Choice {
  song: SavedSong;
  isSelected: boolean;
}

export type Choices = Readonly<Record<string, Choice>>;

export interface ReviewItem extends ListItem {
  /** Identifies the item in `Choices`. */
  key: string;
  /** The chosen song, or else the first candidate. */
  song?: SavedSong;
  isSelected: boolean;
}

export interface ReviewSection {
  status: ItemStatus;
  items: ReviewItem[];
}

/** What needs a decision comes first. */
const SECTION_ORDER: readonly ItemStatus[] = ['doubtful', 'notFound', 'found', 'skipped'];

export function applyChoices(items: readonly ListItem[], choices: Choices): ReviewItem[] {
  let indexInLine = 0;
  return items.map((item, index) => {
    const { lineIndex, text } = item.entry;
    indexInLine = items[index - 1]?.entry.lineIndex === lineIndex ? indexInLine + 1 : 0;
    const key = `${lineIndex}/${indexInLine}/${text}`;
    const defaultChoice = { song: item.candidates[0], isSelected: item.status === 'found' };
    return { ...item, key, ...(choices[key] ?? defaultChoice) };
  });
}

/** An item stays in its section whatever the user chooses, so that a tap moves no row. */
export function listSections(items: readonly ReviewItem[]): ReviewSection[] {
  return SECTION_ORDER.map(status => ({
    status,
    items: items.filter(item => item.status === status),
  })).filter(section => section.items.length > 0);
}

/** Returns the selected songs in the order of the list. */
export function listSelectedSongs(items: readonly ReviewItem[]): ListSong[] {
  return items.flatMap(({ song, isSelected, entry, songMatches }) => {
    const { keyOffset, memo, folderName } = entry;
    return song && isSelected ? { song, songMatches, keyOffset, memo, folderName } : [];
  });
}
