/** A machine number as a list gives it. Without `brand` it can be of any brand. */
export interface ListedNumber {
  brand?: string;
  number: string;
}

/** One line of a pasted list, or one row of a table. */
export interface ListEntry {
  /** The index among the lines of the text, or among the rows of a table, blank ones included. */
  lineIndex: number;
  /** The line as the review quotes it. */
  text: string;
  /** The part of `text` that can name a song. It is empty for a link, a date or a table's header. */
  songText: string;
  /** The line has the form of a heading, such as `[발라드]`, so a title alone is not a song. */
  isHeading?: boolean;
  /** A row names one song, whatever separators it has. */
  isTableRow?: boolean;
  /** The brand of a number that stands alone, if a heading above it or its own line names one. */
  brand?: string;
  keyOffset?: number;
  memo?: string;
  /** Set for a line of the app's own shared text. */
  sharedSong?: SharedSong;
  /** The folder under which the app's own shared text lists the song. */
  folderName?: string;
}

export interface SharedNumber extends Required<ListedNumber> {
  /** `removed`: it had left the catalog. `userMatch`: the user chose it for this brand. */
  note?: 'removed' | 'userMatch';
}

export interface SharedSong {
  /** The title and the artist, as `formatSongName` or release 1.0.0 wrote them. */
  name: string;
  /** `name` is that of the first. */
  numbers: [SharedNumber, ...SharedNumber[]];
}

export interface PastedList {
  entries: ListEntry[];
  /** The folders that the app's own shared text names, empty ones included, in their order. */
  folderNames: string[];
}
