import { distance } from 'fastest-levenshtein';
import { toRomaji } from 'wanakana';

import { getValue } from '../index/dictionary';
import type { SearchIndex } from '../index/search-index';
import {
  decodeSoundEntry,
  ENTRY_START,
  PART_SEPARATOR,
  type SoundEntry,
} from '../index/sound-entries';
import { createPattern } from '../pattern';
import { Tier, type Match, type SearchContext } from '../ranking';
import { getConsonants, getSoundKey } from '../sound-key';
import { findTermMatches } from './direct';

const HANGUL = /[가-힣]/;
const KANA = /[ぁ-ゖ]/;
const CONSONANTS = [...'kntlmpsj'];

const SAME_SOUND_COST = 1;
/** The cost of a name in which every sound differs. */
const DIFFERENT_SOUND_COST = 20;
const MAX_DIFFERENT_FRACTION = 0.3;
/** With fewer consonants, a changed one leaves too little of the name. */
const MIN_EDITABLE_CONSONANT_COUNT = 3;
const MAX_ENTRY_COUNT = 400;
const MAX_EDITED_ENTRY_COUNT = 30;
const MAX_NAME_COUNT = 12;

export interface SoundAlike extends SoundEntry {
  cost: number;
}

function getQuerySoundKey(text: string): string {
  return getSoundKey(KANA.test(text) ? toRomaji(text).replace(/['-]/g, '') : text);
}

/** 불 and 풀 are different Korean words, and love and robe different English ones. */
function isOtherScript(text: string, entry: SoundEntry): boolean {
  return HANGUL.test(text) ? entry.isForeign : KANA.test(text) || HANGUL.test(entry.name);
}

/** Returns the names that have the sound key of the normalized `text`, itself included. */
export function listSameSounds(index: SearchIndex, text: string): SoundEntry[] {
  const soundKey = getQuerySoundKey(text);
  if (soundKey === '') {
    return [];
  }
  const value = getValue(index.sounds, getConsonants(soundKey)) + ENTRY_START;
  const needle = ENTRY_START + soundKey + PART_SEPARATOR;
  const entries: SoundEntry[] = [];
  let offset = -1;
  while ((offset = value.indexOf(needle, offset + 1)) !== -1) {
    entries.push(decodeSoundEntry(value.slice(offset + 1, value.indexOf(ENTRY_START, offset + 1))));
  }
  return entries;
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

/** Returns the names whose consonants are within one edit of those of `text`, and whose sound is close. */
export function listSimilarSounds(index: SearchIndex, text: string): SoundAlike[] {
  const soundKey = getQuerySoundKey(text);
  const consonants = getConsonants(soundKey);
  const soundAlikes: SoundAlike[] = [];

  // The entries of a value are in the order of popularity.
  function compareEntries(entryConsonants: string, maxEntryCount: number): void {
    const entryTexts = getValue(index.sounds, entryConsonants).split(
      ENTRY_START,
      maxEntryCount + 1,
    );
    entryTexts.slice(1).forEach(entryText => {
      const keyLength = entryText.indexOf(PART_SEPARATOR);
      const length = Math.max(soundKey.length, keyLength);
      const maxDistance = length * MAX_DIFFERENT_FRACTION;
      if (Math.abs(soundKey.length - keyLength) > maxDistance) {
        return;
      }
      const editCount = distance(soundKey, entryText.slice(0, keyLength));
      if (editCount <= maxDistance) {
        const cost = SAME_SOUND_COST + (DIFFERENT_SOUND_COST * editCount) / length;
        soundAlikes.push({ ...decodeSoundEntry(entryText), cost });
      }
    });
  }

  if (soundKey !== '') {
    compareEntries(consonants, MAX_ENTRY_COUNT);
  }
  if (consonants.length >= MIN_EDITABLE_CONSONANT_COUNT) {
    listOneEditVariants(consonants).forEach(variant =>
      compareEntries(variant, MAX_EDITED_ENTRY_COUNT),
    );
  }
  return soundAlikes.sort((left, right) => left.cost - right.cost).slice(0, MAX_NAME_COUNT);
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
  return listSameSounds(context.index, text)
    .filter(entry => entry.name !== text && isOtherScript(text, entry))
    .flatMap(entry => findNameMatches(context, entry, SAME_SOUND_COST));
}

/** Finds the whole names in any script that sound the same as `text`, as a misspelling does. */
export function findHomophoneMatches(context: SearchContext, text: string): Match[] {
  return listSameSounds(context.index, text).flatMap(entry =>
    findInferredNameMatches(context, entry, SAME_SOUND_COST),
  );
}

export function findSimilarSoundMatches(context: SearchContext, text: string): Match[] {
  return listSimilarSounds(context.index, text).flatMap(soundAlike =>
    findInferredNameMatches(context, soundAlike, soundAlike.cost),
  );
}
