const LINE_BREAK = /\r\n?|[\u2028\u2029]/g;
/** The byte order mark, and the direction mark that WhatsApp inserts. */
const MARKS = /[\ufeff\u200e]/g;
const SPECIAL_SPACES = /[\u00a0\u202f\u3000]/g;

/** Composes Hangul, and unifies the line breaks and spaces that other apps produce. */
export function cleanText(text: string): string {
  return text
    .normalize('NFC')
    .replace(MARKS, '')
    .replace(SPECIAL_SPACES, ' ')
    .replace(LINE_BREAK, '\n');
}
