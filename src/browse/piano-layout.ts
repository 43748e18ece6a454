import { getOctave, SEMITONES_PER_OCTAVE } from './notes';

const WHITE_KEYS_PER_OCTAVE = 7;
/** In white key widths from the left edge of C. A black key is on the edge between two white keys. */
const KEY_CENTERS = [0.5, 1, 1.5, 2, 2.5, 3.5, 4, 4.5, 5, 5.5, 6, 6.5];
const MIDI_NOTES = Array.from({ length: 128 }, (_, note) => note);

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
