import type { listImport as english } from '../en/list-import';
import type { Translation } from '../translation';

export const listImport: Translation<typeof english> = {
  paste: '목록 붙여넣기',
  tileDetail: '어느 앱에서든',
  offer: '여러 곡인가요?',
  fieldLabel: '노래 목록',
  placeholder:
    '이런 목록을 읽을 수 있어요\n\n1. 소찬휘 - 티얼스\n응급실 / izi\n가시 (버즈)\nTJ 11491\n밤편지 -2키',
  hint: '메모, 채팅, 엑셀이나 다른 휴대폰의 한곡에서 복사해 오세요. 담기 전에 한 번 확인할 수 있어요.',
  pasteClipboard: '복사한 목록 붙여넣기',
  clipboardEmpty: '붙여 넣을 내용이 없어요. 다른 앱에서 목록을 먼저 복사해 주세요.',
  tooLong:
    '한 번에 {{lineCount, number}}줄, {{length, number}}자까지 읽을 수 있어요. 나눠서 붙여 넣어 주세요.',
  clear: '지우기',
  findSongs: '노래 찾기',

  reviewTitle: '내 목록',
  waitingTitle: '곡 목록을 기다리고 있어요',
  waitingMessage: '곡 목록을 모두 내려받으면 바로 노래를 찾아 드려요.',
  finding: '노래를 찾고 있어요',
  progress: '{{entryCount, number}}줄 중 {{matchedCount, number}}줄',
  noSongs: '목록에 노래가 없어요',
  editList: '목록 고치기',
  foundCount: '{{total, number}}곡 중 {{found, number}}곡 찾음',
  sections: {
    doubtful: '확인해 주세요 · {{lineCount, number}}',
    notFound: '못 찾은 곡 · {{lineCount, number}}',
    found: '찾은 곡 · {{lineCount, number}}',
    skipped: '건너뛴 줄 · {{lineCount, number}}',
  },
  search: '검색',
  otherSongs: '{{line}}의 다른 후보',
  chooseSong: '노래 고르기',
  candidates: '비슷한 노래',

  saveTo: '담을 곳',
  asInList: '목록에 적힌 대로',
  saveSongs_other: '{{count, number}}곡 담기',
  queueSongs_other: '{{count, number}}곡 추가',
  saved_other: '{{name}}에 {{count, number}}곡을 담았어요',
  favoriteLimit_other:
    '즐겨찾기는 {{limit, number}}곡까지라서 새 노래 중 마지막 {{count, number}}곡은 담을 수 없어요. 모든 노래에서 몇 곡을 빼면 모두 담을 수 있어요.',
  queueLimit_other: '부를 곡은 {{limit}}곡까지라서 마지막 {{count, number}}곡은 추가할 수 없어요.',
  memoLimit_other: '메모는 {{maxLength}}자까지라서 메모 {{count, number}}개는 뒷부분이 잘려요.',
  folderLimit:
    '폴더는 {{limit}}개, 이름은 {{maxLength}}자까지예요. 다음 폴더의 노래는 미분류에 담아요: {{names}}',

  share: {
    title: '텍스트로 공유',
    submit: '공유하기',
    keysAndMemos: { title: '키와 메모 포함', detail: '받는 사람도 볼 수 있어요' },
    allFolders: { title: '모든 폴더', detail: '다른 휴대폰에 붙여 넣으면 폴더까지 옮겨져요' },
  },
  numberNotes: { removed: '곡 목록에서 빠진 노래', userMatch: '직접 연결' },
};
