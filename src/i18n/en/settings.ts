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
};
