import { isSyllableCode, LAST_ASCII_CODE } from '../hangul';
import { NAME_FIELDS, type NameField } from '../song-names';
import { getRowText, NAME_SEPARATOR } from './column';
import type { SearchIndex } from './search-index';

// An entry such as `\tklip C2s,1` has a sound key, one letter for the field and both flags, and the
// row and index of the name in the field's column. It is ASCII, which takes half the memory.
export const ENTRY_START = '\t';
export const KEY_END = ' ';
const FIRST_FLAGS_CODE = 'A'.charCodeAt(0);
const ALIAS_FOR_LATIN = 1;
const ALIAS_FOR_HANGUL = 2;
const FLAG_BIT_COUNT = 2;
const ROW_RADIX = 36;

/**
 * Sounding alike makes a name an alias only across scripts, because 불 and 풀 are different Korean
 * words, and love and robe different English ones.
 */
export interface SoundEntry {
  field: NameField;
  name: string;
  isAliasForHangul: boolean;
  isAliasForLatin: boolean;
}

function isHangul(name: string): boolean {
  return isSyllableCode(name.charCodeAt(0)) && isSyllableCode(name.charCodeAt(name.length - 1));
}

/** Returns the flags letter of each of the normalized `names` of a song. The first is the displayed one. */
export function listEntryFlags(field: NameField, names: readonly string[]): string[] {
  const shownName = names[0] ?? '';
  const isShownInHangul = isHangul(shownName);
  const isShownInLatin = shownName.charCodeAt(0) <= LAST_ASCII_CODE;
  // English is not spoken as it is spelled, so a Hangul reading replaces its letters.
  const hasReading = isShownInLatin && names.some(isHangul);
  const fieldBits = NAME_FIELDS.indexOf(field) << FLAG_BIT_COUNT;
  return names.map((name, nameIndex) => {
    const isAliasForHangul = isHangul(name) ? !isShownInHangul : !hasReading;
    const isAliasForLatin = !isShownInLatin && (isHangul(name) || nameIndex === 0);
    const flags =
      fieldBits |
      (isAliasForHangul ? ALIAS_FOR_HANGUL : 0) |
      (isAliasForLatin ? ALIAS_FOR_LATIN : 0);
    return String.fromCharCode(FIRST_FLAGS_CODE + flags);
  });
}

export function encodeSoundEntry(
  soundKey: string,
  flags: string,
  row: number,
  nameIndex: number,
): string {
  return `${ENTRY_START}${soundKey}${KEY_END}${flags}${row.toString(ROW_RADIX)},${nameIndex}`;
}

/** `text` is an encoded entry without its `ENTRY_START`. */
export function decodeSoundEntry(index: SearchIndex, text: string): SoundEntry {
  const flagsOffset = text.indexOf(KEY_END) + 1;
  const flags = text.charCodeAt(flagsOffset) - FIRST_FLAGS_CODE;
  const field = NAME_FIELDS[flags >> FLAG_BIT_COUNT] ?? 'title';
  const [rowText = '', nameIndexText] = text.slice(flagsOffset + 1).split(',');
  const names = getRowText(index.columns[field], parseInt(rowText, ROW_RADIX)).split(
    NAME_SEPARATOR,
  );
  return {
    field,
    name: names[Number(nameIndexText) + 1] ?? '',
    isAliasForHangul: (flags & ALIAS_FOR_HANGUL) !== 0,
    isAliasForLatin: (flags & ALIAS_FOR_LATIN) !== 0,
  };
}
