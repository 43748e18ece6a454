export const listImport = {
  paste: 'Paste a list',
  tileDetail: 'From any app',
  offer: 'Several songs?',
  fieldLabel: 'Your list of songs',
  placeholder:
    'For example:\n\n1. 소찬휘 - Tears\n응급실 / izi\n가시 (버즈)\nTJ 11491\n밤편지 -2키',
  hint: 'Copy songs from notes, a chat, a spreadsheet or Hangok on another phone. You check them before they are saved.',
  pasteClipboard: 'Paste from clipboard',
  clipboardEmpty: 'Nothing to paste. Copy your list in the other app, then try again.',
  tooLong:
    'A list can have {{lineCount, number}} lines and {{length, number}} characters. Paste this one in parts.',
  clear: 'Clear',
  findSongs: 'Find songs',

  reviewTitle: 'Your list',
  waitingTitle: 'Waiting for the song lists',
  waitingMessage: 'Your list is matched once all songs have been downloaded.',
  finding: 'Finding your songs',
  progress: 'Line {{matchedCount, number}} of {{entryCount, number}}',
  noSongs: 'This list has no songs',
  editList: 'Edit the list',
  foundCount: '{{found, number}} of {{total, number}} found',
  sections: {
    doubtful: 'Check these · {{lineCount, number}}',
    notFound: 'Not found · {{lineCount, number}}',
    found: 'Found · {{lineCount, number}}',
    skipped: 'Skipped · {{lineCount, number}}',
  },
  search: 'Search',
  otherSongs: 'Other songs for {{line}}',
  chooseSong: 'Choose the song',
  candidates: 'Closest songs',

  saveTo: 'Save to',
  asInList: 'As in the list',
  saveSongs_one: 'Save {{count, number}} song',
  saveSongs_other: 'Save {{count, number}} songs',
  queueSongs_one: 'Queue {{count, number}} song',
  queueSongs_other: 'Queue {{count, number}} songs',
  saved_one: 'Saved {{count, number}} song to {{name}}',
  saved_other: 'Saved {{count, number}} songs to {{name}}',
  favoriteLimit_one:
    'You can keep {{limit, number}} songs, so the last new song does not fit. Remove one in All songs to make room.',
  favoriteLimit_other:
    'You can keep {{limit, number}} songs, so the last {{count, number}} new songs do not fit. Remove some in All songs to make room.',
  queueLimit_one: 'The queue holds {{limit}} songs, so the last song does not fit.',
  queueLimit_other:
    'The queue holds {{limit}} songs, so the last {{count, number}} songs do not fit.',
  memoLimit_one:
    'A memo holds {{maxLength}} characters, so {{count, number}} memo will be shortened.',
  memoLimit_other:
    'A memo holds {{maxLength}} characters, so {{count, number}} memos will be shortened.',
  folderLimit:
    'You can have {{limit}} folders, with names of up to {{maxLength}} characters. The songs of these go to Unsorted: {{names}}',

  share: {
    title: 'Share as text',
    submit: 'Share',
    keysAndMemos: { title: 'Keys and memos', detail: 'Whoever gets the text can read them' },
    allFolders: { title: 'All folders', detail: 'Paste it on a new phone to restore them' },
  },
  // Shared text is read back by these words, so a change must keep the earlier ones readable.
  numberNotes: { removed: 'no longer in catalog', userMatch: 'my match' },
};
