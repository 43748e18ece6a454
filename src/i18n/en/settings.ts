export const settings = {
  textSize: 'Text size',
  textScales: { S: 'Small', M: 'Medium', L: 'Large' },
  sampleSong: { title: 'Song title', artist: 'Artist' },
  storage: 'Storage',
  clearCache: {
    action: 'Clear cache',
    detail: 'Song lists, lyrics and video lists',
    title: 'Clear cache?',
    message:
      "Song lists, lyrics and video lists will have to be downloaded again, and charts and search won't work until then. Your favorites, their lyrics, your settings and your sign-in stay.",
    done: 'Cache cleared',
    failed: "Couldn't clear the cache",
  },
  damagedData: {
    title: 'Damaged data',
    detail: "Saved data that Hangok couldn't read",
    message:
      "Hangok kept a copy of what it couldn't read. Share it as text to look for your songs and memos, or to send it with a support request. It can include your searches and email address.",
    share: 'Share as text',
    sharePart: 'Share part {{partNumber}} of {{partCount}}',
    delete: 'Delete damaged data',
    deleteTitle: 'Delete the damaged data?',
    deleteMessage: "This can't be undone. Your favorites and settings stay.",
    deleteFailed: "Couldn't delete the damaged data",
  },
  privacy: {
    heading: 'Privacy',
    title: 'How your data is used',
    policy: 'Privacy policy',
    summary: 'Hangok has no analytics and no ad tracking.',
    search: {
      title: 'Song searches',
      detail:
        "They stay on this phone. Only a tap on “Search lyrics” sends the text to our server, without your account, and we don't keep it.",
    },
    backup: {
      title: 'Account and backup',
      detail:
        'We keep your email address and your latest backup, with your favorites, memos, history and highest note, until you delete your account.',
    },
    videos: {
      title: 'Lyrics and videos',
      detail:
        'Our server and the video site see the songs you open, your video searches and your IP address, without your account.',
    },
    voice: {
      title: 'Voice search',
      detail:
        "Your phone's speech service may send your voice to Apple or Google. We never get it.",
    },
    purchase: { title: 'Purchase', detail: "We check the store's receipt and don't keep it." },
  },
};
