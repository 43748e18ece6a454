import { countGraphemes } from 'unicode-segmenter/grapheme';

import { normalizeText } from '../songs/normalize';
import type { Queue, Singer } from './queue';

export const MAX_SINGER_COUNT = 12;
/** Counted in grapheme clusters. */
export const MAX_SINGER_NAME_LENGTH = 12;
/** One grapheme cluster can hold any number of code points, and each entry stores the name. */
const MAX_NAME_CODE_UNIT_COUNT = 200;

export type SingerErrorCode = 'empty' | 'tooLong' | 'duplicate' | 'limit';

/** `ownName` is the name under which the user appears, such as `Me`. */
export function findSingerError(
  name: string,
  singers: Singer[],
  ownName: string,
): SingerErrorCode | undefined {
  if (singers.length >= MAX_SINGER_COUNT) {
    return 'limit';
  }
  if (name.length > MAX_NAME_CODE_UNIT_COUNT || countGraphemes(name) > MAX_SINGER_NAME_LENGTH) {
    return 'tooLong';
  }
  const key = normalizeText(name);
  if (key === '') {
    return 'empty';
  }
  const usedNames = [ownName, ...singers.map(singer => singer.name)];
  return usedNames.map(normalizeText).includes(key) ? 'duplicate' : undefined;
}

export function addSinger(queue: Queue, singer: Singer): Queue {
  return { ...queue, singers: [...queue.singers, singer] };
}

/** Also removes the songs that the singer has yet to sing. */
export function removeSinger(queue: Queue, name: string): Queue {
  return {
    ...queue,
    singers: queue.singers.filter(singer => singer.name !== name),
    entries: queue.entries.filter(entry => entry.singerName !== name),
  };
}
