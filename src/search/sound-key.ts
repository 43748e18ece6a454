import { isSyllableCode, splitSyllable } from './hangul';

// A sound key spells Hangul and Latin text in one small alphabet, so that 보고싶다 and bogoshipda, or
// 크리프 and 크립, get the same key. It merges what Koreans do not distinguish in foreign words: plain,
// tense and aspirated consonants, ㅐ and ㅔ, ㅓ and ㅗ. It omits ㅡ, and writes y and w as i and u.

/** In Unicode order, separated by commas. */
const INITIAL_SOUNDS = 'k,k,n,t,t,l,m,p,p,s,s,,j,j,j,k,t,p,h'.split(',');
const VOWEL_SOUNDS = 'a,e,ia,ie,o,e,io,ie,o,ua,ue,ue,io,u,uo,ue,ui,iu,,i,i'.split(',');
const FINAL_SOUNDS = ',k,k,k,n,n,n,t,l,k,m,l,l,l,p,l,m,p,p,t,t,n,t,t,k,t,p,'.split(',');
/** Before a vowel, a final starts the next syllable. ㅅ stays t, as in 렛잇비. */
const LINKED_FINAL_SOUNDS = ',k,k,ks,n,nj,n,t,l,lk,lm,lp,ls,lt,lp,l,m,p,ps,t,s,n,j,j,k,t,p,'.split(
  ',',
);
const FIRST_VOWEL_SYLLABLE_CODE = '아'.charCodeAt(0);
const LAST_VOWEL_SYLLABLE_CODE = '잏'.charCodeAt(0);

const LATIN_SOUNDS: Record<string, string> = {
  ae: 'e',
  ch: 'j',
  ee: 'i',
  eo: 'o',
  eu: '',
  oe: 'ue',
  oo: 'u',
  ph: 'p',
  sh: 'si',
  th: 't',
  ts: 's',
  b: 'p',
  c: 'k',
  d: 't',
  f: 'p',
  g: 'k',
  q: 'k',
  r: 'l',
  v: 'p',
  w: 'u',
  x: 'ks',
  y: 'i',
  z: 'j',
};

const VOWELS = 'aeiou';
const WEAK_SOUNDS = new Set(`${VOWELS}h`);

/** Joins two runs of sounds as they are spoken. */
function joinSounds(key: string, sounds: string): string {
  const last = key.charAt(key.length - 1);
  const next = sounds.charAt(0);
  // A doubled sound, the g of ng, and the glide of 오우 are not heard separately.
  if (next === last || (last === 'n' && next === 'k') || (last === 'o' && next === 'u')) {
    return key + sounds.slice(1);
  }
  // Nor is a t before another obstruent: 훗카츠 is 후카츠.
  if (last === 't' && (next === 'k' || next === 'p' || next === 's' || next === 'j')) {
    return joinSounds(key.slice(0, -1), sounds);
  }
  return key + sounds;
}

function computeSyllableSounds(code: number, isBeforeVowel: boolean): string {
  const [initial, vowel, final] = splitSyllable(code);
  // 즈 and 츠 alternate with 스, 쟈 sounds as 자, and 쉐 as 셰.
  const start = `${INITIAL_SOUNDS[initial]}${VOWEL_SOUNDS[vowel]}`
    .replace(/^j$/, 's')
    .replace(/^ji(?=.)/, 'j')
    .replace(/^su(?=[ie])/, 'si')
    .replace('ii', 'i');
  return joinSounds(start, (isBeforeVowel ? LINKED_FINAL_SOUNDS : FINAL_SOUNDS)[final] ?? '');
}

const syllableSounds = new Map<number, string>();

function getSyllableSounds(code: number, nextCode: number): string {
  const isBeforeVowel =
    nextCode >= FIRST_VOWEL_SYLLABLE_CODE && nextCode <= LAST_VOWEL_SYLLABLE_CODE;
  const cacheKey = isBeforeVowel ? -code : code;
  let sounds = syllableSounds.get(cacheKey);
  if (sounds === undefined) {
    sounds = computeSyllableSounds(code, isBeforeVowel);
    syllableSounds.set(cacheKey, sounds);
  }
  return sounds;
}

/** Returns the letters at `index` that make one sound. In joeun and maeum, the e belongs to eu. */
function readLatinLetters(text: string, index: number): string {
  const pair = text.slice(index, index + 2);
  const isPair = pair.length === 2 && pair in LATIN_SOUNDS;
  const third = text.charAt(index + 2);
  return isPair && !(pair.endsWith('e') && (third === 'u' || third === 'o'))
    ? pair
    : text.charAt(index);
}

function getLatinSounds(letters: string, nextLetter: string): string {
  const isBeforeVowel = nextLetter !== '' && (VOWELS.includes(nextLetter) || nextLetter === 'y');
  // The r of park and the h of ahn are silent.
  if ((letters === 'r' || letters === 'h') && !isBeforeVowel && nextLetter !== 'w') {
    return '';
  }
  // The c of city and the z of buzz sound as s.
  const isSoftC = letters === 'c' && isBeforeVowel && 'eiy'.includes(nextLetter);
  if (isSoftC || (letters === 'z' && !isBeforeVowel)) {
    return 's';
  }
  return LATIN_SOUNDS[letters] ?? letters;
}

/** Returns the sound key of the normalized `text`, or `''` unless it is all Hangul, Latin or digits. */
export function getSoundKey(text: string): string {
  let key = '';
  let index = 0;
  while (index < text.length) {
    const code = text.charCodeAt(index);
    if (isSyllableCode(code)) {
      index += 1;
      key = joinSounds(key, getSyllableSounds(code, text.charCodeAt(index)));
    } else if (code >= 0x30 && code <= 0x39) {
      key += text.charAt(index++);
    } else if (code >= 0x61 && code <= 0x7a) {
      const letters = readLatinLetters(text, index);
      index += letters.length;
      key = joinSounds(key, getLatinSounds(letters, text.charAt(index)));
    } else {
      return '';
    }
  }
  // The surnames 이 and 임 are written Lee and Lim.
  return key.startsWith('li') ? key.slice(1) : key;
}

/** Returns the consonants of `soundKey`, on which spellings agree more often than on its vowels. */
export function getConsonants(soundKey: string): string {
  // This takes a third of the time of `replace` on Hermes, and runs for every name of the catalog.
  let consonants = '';
  for (let index = 0; index < soundKey.length; index++) {
    const sound = soundKey[index] ?? '';
    consonants += WEAK_SOUNDS.has(sound) ? '' : sound;
  }
  return consonants;
}
