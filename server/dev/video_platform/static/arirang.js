// Arirang, a Korean folk song in the public domain.

const SECONDS_PER_EIGHTH_NOTE = 0.3;
const MIDI_NUMBERS = { D: 62, E: 64, G: 67, A: 69, B: 71, d: 74 };

// Each word of a melody belongs to one syllable; a note is its pitch and its length in eighth notes.
const SCORE = [
  ['아리랑 아리랑 아라리요', 'D3 E1 D1E1 G3 A1 G1A1 B2 A1B1 G1E1 D3E1D1E1'],
  ['아리랑 고개로 넘어간다', 'G3 A1 G1A1 B1A1 G1E1 D1E1 G3 A1 G2 G6'],
  ['나를 버리고 가시는 님은', 'd4 d2 d2 B2 A2 B2 A1 B1 G1E1 D3E1D1E1'],
  ['십 리도 못 가서 발병 난다', 'G3 A1 G1A1 B1A1 G1E1 D1E1 G3 A1 G2 G6'],
];

/** Returns the notes, the syllables of each line, and the duration. All times are in seconds. */
export function buildTimeline() {
  const notes = [];
  let time = 0;
  const lines = SCORE.map(([lyrics, melody]) =>
    lyrics.match(/\S ?/g).map((text, syllableIndex) => {
      const start = time;
      for (const [pitch, length] of melody.split(' ')[syllableIndex].match(/../g)) {
        const duration = Number(length) * SECONDS_PER_EIGHTH_NOTE;
        const frequency = 440 * 2 ** ((MIDI_NUMBERS[pitch] - 69) / 12);
        notes.push({ start: time, duration, frequency });
        time += duration;
      }
      return { text, start, duration: time - start };
    }),
  );
  return { notes, lines, duration: time };
}
