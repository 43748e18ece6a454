// The text that the app shares, and reads back. Texts that earlier releases shared must stay readable.
//
//   📁 애창곡
//   응급실 · izi (TJ 14515, KY 45117) Key −2
//   > 2절은 간주 점프

import type { TFunction } from 'i18next';

import { listImport as englishMessages } from '../i18n/en/list-import';
import { queue as englishQueue } from '../i18n/en/queue';
import { listImport as koreanMessages } from '../i18n/ko/list-import';
import { queue as koreanQueue } from '../i18n/ko/queue';
import { parseBrandName } from '../search/query/brand-number';
import { normalizeText } from '../songs/normalize';
import type { ListEntry, PastedList, SharedNumber, SharedSong } from './list-entry';
import { extractKeyOffset } from './reading/key-offset';

const FOLDER_PREFIX = '📁 ';
const MEMO_PREFIX = '>';
const NUMBER_SEPARATOR = ', ';
const SONG_LINE = /^(.{1,500}) \(([^()]{4,400})\)([^()]{0,10})$/;
const NUMBER = /^(\S+) (\d{1,9})(?:: (.+))?$/;
const QUEUE_HEADINGS = [englishQueue.title, koreanQueue.title];
const QUEUE_LINE = /^\d+\. (.{1,500}?\(\S+ \d[^()]*\))(?: – .*)?$/gm;
const NOTES_BY_TEXT = new Map<string, SharedNumber['note']>(
  [englishMessages, koreanMessages].flatMap(({ numberNotes }) => [
    [numberNotes.removed, 'removed'],
    [numberNotes.userMatch, 'userMatch'],
  ]),
);

export interface SharedLine extends SharedSong {
  /** The key as a row shows it, such as `Key −2`. */
  keyLabel?: string;
  memo?: string;
}

export function formatSharedLine(
  t: TFunction,
  { name, numbers, keyLabel, memo }: SharedLine,
): string {
  const numberTexts = numbers.map(({ brand, number, note }) => {
    const text = `${t(`catalog.brandNames.${brand}`, { defaultValue: brand })} ${number}`;
    return note ? `${text}: ${t(`listImport.numberNotes.${note}`)}` : text;
  });
  const songLine = `${name} (${numberTexts.join(NUMBER_SEPARATOR)})`;
  const memoLines = memo ? memo.split('\n').map(line => `${MEMO_PREFIX} ${line}`) : [];
  return [keyLabel ? `${songLine} ${keyLabel}` : songLine, ...memoLines].join('\n');
}

export function formatSongList(songLines: readonly string[], heading?: string): string {
  return (heading === undefined ? songLines : [heading, '', ...songLines]).join('\n');
}

export function formatAllFolders(folders: { name: string; songLines: string[] }[]): string {
  return folders
    .map(({ name, songLines }) => [FOLDER_PREFIX + name, ...songLines].join('\n'))
    .join('\n\n');
}

export function formatQueue(
  t: TFunction,
  entries: { songLine: string; singerName?: string }[],
): string {
  const lines = entries.map(
    ({ songLine, singerName }, index) =>
      `${index + 1}. ${songLine}${singerName ? ` – ${singerName}` : ''}`,
  );
  return formatSongList(lines, t('queue.title'));
}

/** Returns only the song lines of a result of `formatQueue`, and any other `text` unchanged. */
export function unwrapQueue(text: string): string {
  const heading = QUEUE_HEADINGS.find(name => text.startsWith(`${name}\n\n1. `));
  return heading ? text.slice(heading.length).replace(QUEUE_LINE, '$1') : text;
}

function parseNumber(text: string, brands: readonly string[]): SharedNumber | undefined {
  const [, brandName = '', number = '', noteText] = NUMBER.exec(text) ?? [];
  const brand = parseBrandName(normalizeText(brandName), brands);
  const note = NOTES_BY_TEXT.get(noteText ?? '');
  return brand === undefined || (noteText && !note) ? undefined : { brand, number, note };
}

/** Returns the song and the key of `line`, or `undefined` unless it has the form of a shared line. */
export function parseSharedLine(
  line: string,
  brands: readonly string[],
): Pick<ListEntry, 'sharedSong' | 'keyOffset'> | undefined {
  const [, name, numbersText = '', keyText = ''] = SONG_LINE.exec(line) ?? [];
  const [first, ...others] = numbersText
    .split(NUMBER_SEPARATOR)
    .map(text => parseNumber(text, brands));
  const { keyOffset, remainder } = extractKeyOffset(keyText);
  return name && first && remainder.trim() === '' && others.every(other => other !== undefined)
    ? { keyOffset, sharedSong: { name, numbers: [first, ...others] } }
    : undefined;
}

/** The text of a single folder starts with its name, without a prefix, and a blank line. */
function startsWithFolderName([first, second, ...others]: readonly ListEntry[]): boolean {
  const songLines = others.filter(({ text }) => text !== '' && !text.startsWith(MEMO_PREFIX));
  const sharedCount = songLines.filter(line => line.sharedSong).length;
  // A mail app can add a signature.
  return (
    !first?.sharedSong &&
    second?.text === '' &&
    others[0]?.sharedSong !== undefined &&
    sharedCount >= songLines.length / 2
  );
}

/** Gives each of `lines` its folder and its memo, and drops the blank lines. */
export function groupSharedLines(lines: readonly ListEntry[]): PastedList {
  const entries: ListEntry[] = [];
  const folderNames: string[] = [];
  lines.forEach((line, index) => {
    const previous = entries[entries.length - 1];
    if (index === 0 && startsWithFolderName(lines)) {
      folderNames.push(line.text);
    } else if (previous?.sharedSong && line.text.startsWith(MEMO_PREFIX)) {
      const memoLine = line.text.slice(MEMO_PREFIX.length + 1);
      previous.memo = previous.memo === undefined ? memoLine : `${previous.memo}\n${memoLine}`;
    } else if (line.text.startsWith(FOLDER_PREFIX)) {
      folderNames.push(line.text.slice(FOLDER_PREFIX.length));
    } else if (line.text !== '') {
      entries.push({ ...line, folderName: folderNames[folderNames.length - 1] });
    }
  });
  return { entries, folderNames };
}

export function isFolderOrMemoLine(line: string): boolean {
  return line.startsWith(FOLDER_PREFIX) || line.startsWith(MEMO_PREFIX);
}
