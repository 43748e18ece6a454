import type { NameField } from '../song-names';

export const ENTRY_START = '\t';
export const PART_SEPARATOR = ' ';

const FIELD_CODES: Record<NameField, string> = { title: 't', artist: 'a', series: 's' };
const FIELDS_BY_CODE: Record<string, NameField> = { t: 'title', a: 'artist', s: 'series' };

export interface SoundEntry {
  soundKey: string;
  field: NameField;
  /** The name belongs to a title or artist that the lists do not write in Hangul alone. */
  isForeign: boolean;
  name: string;
}

/** Encodes an entry such as `\tkolin T크린`. A capital field code marks a foreign name. */
export function encodeSoundEntry({ soundKey, field, isForeign, name }: SoundEntry): string {
  const code = isForeign ? FIELD_CODES[field].toUpperCase() : FIELD_CODES[field];
  return ENTRY_START + soundKey + PART_SEPARATOR + code + name;
}

/** `text` is an encoded entry without its `ENTRY_START`. */
export function decodeSoundEntry(text: string): SoundEntry {
  const codeOffset = text.indexOf(PART_SEPARATOR) + 1;
  const code = text.charAt(codeOffset);
  return {
    soundKey: text.slice(0, codeOffset - 1),
    field: FIELDS_BY_CODE[code.toLowerCase()] ?? 'title',
    isForeign: code !== code.toLowerCase(),
    name: text.slice(codeOffset + 1),
  };
}
