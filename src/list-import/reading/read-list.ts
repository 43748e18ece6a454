import { parseBrandName } from '../../search/query/brand-number';
import type { Steps } from '../../services/time-slice';
import { normalizeText } from '../../songs/normalize';
import type { ListEntry, PastedList } from '../list-entry';
import { groupSharedLines, parseSharedLine, unwrapQueue } from '../shared-text';
import { isChatNotice, removeMessagePrefix, unwrapChatTable } from './chat';
import { cleanText } from './clean-text';
import { findNamedBrand } from './named-brand';
import { removeNumbering } from './numbering';
import { readTable, type TableContext } from './table';
import { removeTimestamps } from './timestamps';

/** A longer line is neither a heading nor a notice, and is not tested for them. */
const MAX_HEADING_LENGTH = 120;

const LINK = /(?:https?:\/\/|www\.|youtu\.be\/|spotify:)[^\s)]+/gi;
const LETTER_OR_DIGIT = /[\da-z\u00c0-\u1fff\u3040-\u30ff\u3400-\ud7a3\uff10-\uff9f]/i;
/** `# 발라드`, `발라드:`, `[발라드]`, `== 발라드 ==` and `🎤 발라드 🎤`. */
const HEADING =
  /^#{1,6} |^```|:$|^[[<【〈《][^\]>】〉》]*[\]>】〉》]$|^([-=*~★☆■◆♡♥]|[\ud83c-\ud83e][\udc00-\udfff]).*\1$/;
/** `내 애창곡`, or the column names `번호 제목 가수`. */
const LIST_NAME =
  /^[^-/]*(?:애창곡|리스트|목록|모음|플리|18번|(?:play|set|song) ?list|songs)[^a-z가-힣]*$|^(?:[ /|-]*(?:번호|제목|곡명|가수|title|artist))+$/i;

function readLine(line: string, lineIndex: number, brands: readonly string[]): ListEntry {
  const text = removeMessagePrefix(line);
  const songText = text.replace(LINK, '');
  const isShort = text.length <= MAX_HEADING_LENGTH;
  const isBrandName = isShort && parseBrandName(normalizeText(text), brands) !== undefined;
  const isSong =
    LETTER_OR_DIGIT.test(songText) && !isBrandName && !(isShort && isChatNotice(line, text));
  const isHeading = isBrandName || (isShort && (HEADING.test(text) || LIST_NAME.test(text)));
  return {
    lineIndex,
    text,
    songText: isSong ? songText : '',
    isHeading,
    ...parseSharedLine(text, brands),
  };
}

/** Gives each of `entries` the brand of the last heading above it that names one. */
function assignBrands(entries: readonly ListEntry[], brands: readonly string[]): ListEntry[] {
  let brand: string | undefined;
  return entries.map(entry => {
    if (entry.isHeading) {
      brand = findNamedBrand(entry.text, brands) ?? brand;
    }
    return { ...entry, brand };
  });
}

/** Splits pasted text into entries, and removes what belongs to the list and not to a song. */
export function* readList(pastedText: string, context: TableContext): Steps<PastedList> {
  const text = unwrapQueue(unwrapChatTable(cleanText(pastedText)));
  const lineEntries: ListEntry[] = [];
  let canBeTable = true;
  for (const rawLine of text.split('\n')) {
    const line = rawLine.trim();
    const entry = readLine(line, lineEntries.length, context.brands);
    lineEntries.push(entry);
    canBeTable &&= entry.text === line && !entry.sharedSong;
    yield;
  }
  const tableEntries = canBeTable ? yield* readTable(text, context) : undefined;
  if (tableEntries) {
    const entries = tableEntries.map(entry =>
      LETTER_OR_DIGIT.test(entry.songText) ? entry : { ...entry, songText: '' },
    );
    return { entries, folderNames: [] };
  }
  const { entries, folderNames } = groupSharedLines(
    lineEntries.slice(lineEntries.findIndex(entry => entry.text !== '')),
  );
  const songTexts = removeTimestamps(removeNumbering(entries.map(entry => entry.songText)));
  // A form that every line has, such as `[밤편지]`, does not mark headings.
  const hasHeadings = entries.some(entry => !entry.isHeading);
  return {
    entries: assignBrands(entries, context.brands).map((entry, index) => ({
      ...entry,
      songText: songTexts[index] ?? '',
      isHeading: hasHeadings && entry.isHeading,
    })),
    folderNames,
  };
}
