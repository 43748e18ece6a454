// A note is a MIDI note number: 69 is A4, which Korean singers call 2옥타브 라.

export const SEMITONES_PER_OCTAVE = 12;
const KOREAN_OCTAVE_OFFSET = 2;
const LETTERS = 'C C# D D# E F F# G G# A A# B'.split(' ');
const SYLLABLES = '도 도# 레 레# 미 파 파# 솔 솔# 라 라# 시'.split(' ');

export function getOctave(note: number): number {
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
