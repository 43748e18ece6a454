import { distance } from 'fastest-levenshtein';
import { toRomaji } from 'wanakana';

import { HANGUL_SYLLABLE } from '../hangul';
import { getValue } from '../index/dictionary';
import type { SearchIndex } from '../index/search-index';
import { decodeSoundEntry, ENTRY_START, KEY_END, type SoundEntry } from '../index/sound-entries';
import { createPattern } from '../pattern';
import { Tier, type Match, type SearchContext } from '../ranking';
import { getConsonants, getSoundKey } from '../sound-key';
import { findTermMatches } from './direct';

const KANA = /[ぁ-ゖ]/;
const CLOSED_SYLLABLE_U = /([^aeiou])u(?=[^aeiouwy](?:[^aeiou]|$))/g;
const CONSONANTS = [...'kntlmpsj'];

const SAME_SOUND_COST = 1;
/** The cost of a name in which every sound differs. */
const DIFFERENT_SOUND_COST = 20;
const MAX_DIFFERENCE = 0.3;
const MAX_SLIGHT_DIFFERENCE = 0.15;
/** With fewer consonants, a changed one leaves too little of the name. */
const MIN_EDITABLE_CONSONANT_COUNT = 3;
const MIN_DISTINCTIVE_CONSONANT_COUNT = 4;
// The names with the same consonants are in the order of popularity, so the first are compared.
const MAX_ENTRY_COUNT = 400;
const MAX_EDITED_ENTRY_COUNT = 30;
const MAX_NAME_COUNT = 12;

export interface SoundAlike {
  entry: SoundEntry;
  /** The fraction of the sounds that differ. */
  difference: number;
  cost: number;
}

/** Many romanize ㅓ as u in a closed syllable, as in Sung and Hyun, so such a text has two keys. */
function listSoundKeys(text: string): string[] {
  const spelledText = KANA.test(text) ? toRomaji(text).replace(/['-]/g, '') : text;
  const spellings = new Set([spelledText, spelledText.replace(CLOSED_SYLLABLE_U, '$1eo')]);
  return Array.from(spellings, getSoundKey).filter(soundKey => soundKey !== '');
}

function isOtherScript(text: string, entry: SoundEntry): boolean {
  return HANGUL_SYLLABLE.test(text)
    ? entry.isAliasForHangul
    : entry.isAliasForLatin || KANA.test(text);
}

function listKeyEntries(index: SearchIndex, soundKey: string): SoundEntry[] {
  const value = getValue(index.sounds, getConsonants(soundKey)) + ENTRY_START;
  const needle = ENTRY_START + soundKey + KEY_END;
  const entries: SoundEntry[] = [];
  let offset = -1;
  while ((offset = value.indexOf(needle, offset + 1)) !== -1) {
    entries.push(
      decodeSoundEntry(index, value.slice(offset + 1, value.indexOf(ENTRY_START, offset + 1))),
    );
  }
  return entries;
}

/** Returns the names that have the sound key of the normalized `text`, itself included. */
export function listSameSounds(index: SearchIndex, text: string): SoundEntry[] {
  return listSoundKeys(text).flatMap(soundKey => listKeyEntries(index, soundKey));
}

function listOneEditVariants(consonants: string): string[] {
  const variants = new Set<string>();
  for (let index = 0; index <= consonants.length; index++) {
    const head = consonants.slice(0, index);
    const tail = consonants.slice(index + 1);
    variants.add(head + tail);
    CONSONANTS.forEach(consonant => {
      variants.add(head + consonant + tail).add(head + consonant + consonants.slice(index));
    });
  }
  variants.delete(consonants);
  return Array.from(variants);
}

/** Returns those of the first `maxEntryCount` names with `consonants` that sound close to `soundKey`. */
function listCloseEntries(
  index: SearchIndex,
  soundKey: string,
  consonants: string,
  maxEntryCount: number,
): SoundAlike[] {
  const soundAlikes: SoundAlike[] = [];
  const entryTexts = getValue(index.sounds, consonants).split(ENTRY_START, maxEntryCount + 1);
  entryTexts.slice(1).forEach(entryText => {
    const keyLength = entryText.indexOf(KEY_END);
    const length = Math.max(soundKey.length, keyLength);
    if (Math.abs(soundKey.length - keyLength) <= length * MAX_DIFFERENCE) {
      const difference = distance(soundKey, entryText.slice(0, keyLength)) / length;
      if (difference <= MAX_DIFFERENCE) {
        const cost = SAME_SOUND_COST + DIFFERENT_SOUND_COST * difference;
        soundAlikes.push({ entry: decodeSoundEntry(index, entryText), difference, cost });
      }
    }
  });
  return soundAlikes;
}

/** Returns the names whose consonants are within one edit of those of `text`, and whose sound is close. */
export function listSimilarSounds(index: SearchIndex, text: string): SoundAlike[] {
  const [soundKey] = listSoundKeys(text);
  if (soundKey === undefined) {
    return [];
  }
  const consonants = getConsonants(soundKey);
  const variants =
    consonants.length >= MIN_EDITABLE_CONSONANT_COUNT ? listOneEditVariants(consonants) : [];
  return listCloseEntries(index, soundKey, consonants, MAX_ENTRY_COUNT)
    .concat(
      ...variants.map(variant =>
        listCloseEntries(index, soundKey, variant, MAX_EDITED_ENTRY_COUNT),
      ),
    )
    .filter(
      ({ entry, difference }) => difference <= MAX_SLIGHT_DIFFERENCE || isOtherScript(text, entry),
    )
    .sort((left, right) => left.cost - right.cost)
    .slice(0, MAX_NAME_COUNT);
}

/** A long name with the same consonants is the same name even if a vowel differs: 세뇨리따 and 세노리타. */
function listAliasSounds(index: SearchIndex, soundKey: string): SoundAlike[] {
  const consonants = getConsonants(soundKey);
  return consonants.length >= MIN_DISTINCTIVE_CONSONANT_COUNT
    ? listCloseEntries(index, soundKey, consonants, MAX_EDITED_ENTRY_COUNT).filter(
        ({ difference }) => difference > 0 && difference <= MAX_SLIGHT_DIFFERENCE,
      )
    : [];
}

function findNameMatches(
  context: SearchContext,
  { field, name }: SoundEntry,
  cost: number,
): Match[] {
  return findTermMatches(context, { field, pattern: createPattern(name) }, 'whole', cost);
}

function findInferredNameMatches(context: SearchContext, entry: SoundEntry, cost: number): Match[] {
  return findNameMatches(context, entry, cost).map(match => ({
    ...match,
    tier: Tier.inferred,
    isApproximate: true,
  }));
}

/** Finds the whole names in another script that sound the same as `text`. They count as aliases. */
export function findSameSoundMatches(context: SearchContext, text: string): Match[] {
  return listSoundKeys(text)
    .flatMap(soundKey =>
      listKeyEntries(context.index, soundKey)
        .map(entry => ({ entry, cost: SAME_SOUND_COST }))
        .concat(listAliasSounds(context.index, soundKey)),
    )
    .filter(({ entry }) => entry.name !== text && isOtherScript(text, entry))
    .flatMap(({ entry, cost }) => findNameMatches(context, entry, cost));
}

/** Finds the whole names in any script that sound the same as `text`, as a misspelling does. */
export function findHomophoneMatches(context: SearchContext, text: string): Match[] {
  return listSameSounds(context.index, text).flatMap(entry =>
    findInferredNameMatches(context, entry, SAME_SOUND_COST),
  );
}

export function findSimilarSoundMatches(context: SearchContext, text: string): Match[] {
  return listSimilarSounds(context.index, text).flatMap(({ entry, cost }) =>
    findInferredNameMatches(context, entry, cost),
  );
}
