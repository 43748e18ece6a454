import Papa from 'papaparse';

const TIME = '(?:(?:오전|오후|[AP]M) ?)?\\d{1,2}:\\d{2}(?::\\d{2})?(?:\\s?[AP]M)?';
const NUMERIC_DATE = '\\d{1,4}[년./-] ?\\d{1,2}[월./-] ?\\d{1,4}[일.]?';
const ENGLISH_DATE = '[A-Z][a-z]{2,8} \\d{1,2}, \\d{4}|\\d{1,2} [A-Z][a-z]{2,8} \\d{4}';
const DATE = `(?:${NUMERIC_DATE}|${ENGLISH_DATE})`;
const WEEKDAY = '(?:\\(?[월화수목금토일](?:요일)?\\)?|[A-Z][a-z]{2,5}day|\\([A-Z][a-z]{2}\\))';
const DATE_AND_TIME = `${DATE},? (?:at )?${TIME}`;
/** `>` starts a memo of shared text. */
const SENDER = '(?!>)[^:\\t\\]]{1,40}';

const MESSAGE_PREFIX = new RegExp(
  `^(?:${[
    // [민수] [오후 9:41]
    `\\[${SENDER}\\] ?\\[${TIME}\\]`,
    // 2024년 1월 8일 오후 9:41, 민수 :   and   1/8/24, 21:41 - Minsu:
    `${DATE_AND_TIME}(?:,| -)? ${SENDER}:`,
    // [1/8/24, 9:41:03 PM] Minsu:   and   [21:41] Minsu:
    `\\[(?:${DATE_AND_TIME}|${TIME}(?:, ${DATE})?)\\] ${SENDER}:`,
    // 민수 (21:41):   and   민수 오후 9:41 :
    `${SENDER} [([]?${TIME}[)\\]]? ?:(?= )`,
    // 21:41<tab>민수<tab>
    `${TIME}\\t${SENDER}\\t`,
  ].join('|')})\\s*`,
);

const NOTICE = new RegExp(
  `^(?:${[
    `[-= ]*(?:${WEEKDAY},? )?${DATE} ?${WEEKDAY}?(?: ${TIME})?[-= ]*`,
    `${SENDER}(?:, \\[${DATE_AND_TIME}\\]| — .*${TIME}| (?:오전|오후) \\d+:\\d+| \\d+:\\d+\\s?[AP]M)`,
    '.*카카오톡 대화|.*KakaoTalk Chats with .*|(?:저장한 날짜|Date Saved) ?:.*',
    '.*님[이을] (?:들어왔|나갔|초대했|초대하였)습니다\\.?',
  ].join('|')})$`,
);

const ATTACHMENT =
  /^(?:사진(?: \d+장)?|동영상|이모티콘|삭제된 메시지입니다\.?|Photo|Video|Emoticons?|Sticker|<?\w+ omitted>?)$/;

/** KakaoTalk for Mac exports a chat as CSV. */
const CHAT_TABLE_HEADER = 'Date,User,Message\n';

/** Returns the messages of a chat that was exported as a table, and any other `text` unchanged. */
export function unwrapChatTable(text: string): string {
  if (!text.startsWith(CHAT_TABLE_HEADER)) {
    return text;
  }
  const { data } = Papa.parse<{ Message?: string }>(text, { header: true, delimiter: ',' });
  return data.map(row => row.Message).join('\n');
}

/** Removes the sender and the time that a chat export puts before a message. */
export function removeMessagePrefix(line: string): string {
  return line.includes(':') ? line.replace(MESSAGE_PREFIX, '') : line;
}

/** True for a line that the chat app wrote, such as a date or the placeholder of a photo. */
export function isChatNotice(line: string, message: string): boolean {
  return line === message ? NOTICE.test(line) : ATTACHMENT.test(message);
}
