// A note is a MIDI note number: 69 is A4, which Korean singers call 2옥타브 라.

const SEMITONES_PER_OCTAVE = 12;
const WHITE_KEYS_PER_OCTAVE = 7;
const KOREAN_OCTAVE_OFFSET = 2;
const LETTERS = 'C C# D D# E F F# G G# A A# B'.split(' ');
const SYLLABLES = '도 도# 레 레# 미 파 파# 솔 솔# 라 라# 시'.split(' ');
/** In white key widths from the left edge of C. A black key is on the edge between two white keys. */
const KEY_CENTERS = [0.5, 1, 1.5, 2, 2.5, 3.5, 4, 4.5, 5, 5.5, 6, 6.5];
const MIDI_NOTES = Array.from({ length: 128 }, (_, note) => note);

function getOctave(note: number): number {
  return Math.floor(note / SEMITONES_PER_OCTAVE) - 1;
}

/** Returns `A#4` for 70. */
export function formatScientificName(note: number): string {
  return `${LETTERS[note % SEMITONES_PER_OCTAVE]}${getOctave(note)}`;
}

/** Returns `라#` for 70. */
export function getSyllable(note: number): string {
  return SYLLABLES[note % SEMITONES_PER_OCTAVE]!;
}

function formatKoreanName(note: number, octaveWord: string): string {
  return `${getOctave(note) - KOREAN_OCTAVE_OFFSET}${octaveWord} ${getSyllable(note)}`;
}

/** Returns `A#4 · 2옥타브 라#` for 70. */
export function formatNote(note: number): string {
  return `${formatScientificName(note)} · ${formatKoreanName(note, '옥타브')}`;
}

/** For 70, returns `2옥 라#` in Korean and `A#4` in other languages. */
export function formatShortNote(note: number, language: string): string {
  return language === 'ko' ? formatKoreanName(note, '옥') : formatScientificName(note);
}

function getKeyCenter(note: number): number {
  return getOctave(note) * WHITE_KEYS_PER_OCTAVE + KEY_CENTERS[note % SEMITONES_PER_OCTAVE]!;
}

export interface PianoKey {
  note: number;
  isBlack: boolean;
  /** In white key widths from the left edge of the keyboard. */
  center: number;
}

interface KeyboardLayout {
  /** In ascending order. The first and the last are white. */
  keys: PianoKey[];
  whiteKeyCount: number;
}

/** Returns a keyboard with `notes` in its middle, and a white key or more on each side of them. */
export function buildKeyboardLayout(notes: number[], minWhiteKeyCount = 0): KeyboardLayout {
  const start = Math.floor(getKeyCenter(Math.min(...notes))) - 1;
  const end = Math.ceil(getKeyCenter(Math.max(...notes))) + 1;
  const whiteKeyCount = Math.max(end - start, minWhiteKeyCount);
  const leftEdge = start - Math.floor((whiteKeyCount - (end - start)) / 2);
  const keys = MIDI_NOTES.map(note => {
    const center = getKeyCenter(note) - leftEdge;
    return { note, isBlack: Number.isInteger(center), center };
  });
  return { keys: keys.filter(({ center }) => center > 0 && center < whiteKeyCount), whiteKeyCount };
}
