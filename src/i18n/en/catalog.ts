export const catalog = {
  brandSwitch: 'Karaoke machine',
  brandNames: { KY: 'KY' },
  favorite: 'Favorite',
  unknownArtist: 'Unknown artist',
  charts: { new: 'New', popular: 'Popular', classic: 'Classics' },
  offline: 'Offline – updated {{date}}',
  downloading: 'Downloading song lists',
  downloadPaused: 'Download paused',
  noCache: {
    title: 'Connect once to download song lists',
    message: 'After that, charts and search work without a connection.',
  },
  serverError: {
    title: "Song lists aren't available right now",
    message: 'The problem is on our side. The app keeps trying.',
  },
  unreadable: {
    title: "Couldn't open the song lists",
    message: 'Nothing was deleted. Retry, or restart the app.',
  },
  storageFull: {
    title: 'Not enough space for song lists',
    message: 'Free up about 60 MB on this phone, then retry.',
  },
  refreshFailed: "Couldn't update the song lists",
  emptyChart: {
    title: 'No songs in this chart yet',
    message: 'Every song is still there in Search.',
  },
  searchSongs: 'Search songs',
  song: {
    released: 'Released {{date}}',
    machineNumber: 'Machine number · {{brand}}',
    allSongsBy: 'All songs by {{artist}}',
    missingTitle: "This song isn't in the catalog",
    missingMessage: 'It may have been removed from the machine.',
  },
  lyrics: {
    heading: 'Lyrics',
    unavailable: 'Lyrics unavailable',
    needsConnection: 'Connect to look for them.',
    showAll: 'Show all',
    showLess: 'Show less',
  },
};
