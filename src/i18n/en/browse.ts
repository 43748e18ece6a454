export const browse = {
  heading: 'Browse',
  bestKnownFirst: 'Best known first',
  filterLabel: 'Filter this list',
  notDownloaded: 'Browse lists come with the next download of the song lists.',
  missingList: {
    title: "This list isn't available on {{brand}}",
    message: 'Switch the machine, or choose another list.',
    action: 'See other lists',
  },
  pick: {
    action: 'Pick for me',
    randomSong: 'Pick a random song',
    title: 'How about this one?',
    again: 'Pick again',
    openSong: 'Open song',
    noneLeft: 'No more picks tonight',
    noneLeftDetail: 'Try a list, or search for a song.',
    reasons: {
      favorite: "A favorite you haven't sung since {{date}}",
      unsungFavorite: "A favorite you haven't marked as sung yet",
      sungArtist: 'A hit by {{artist}}, an artist you sing',
      favoriteArtist: 'A hit by {{artist}}, an artist in your favorites',
      popular: 'A popular karaoke song',
      repeat: 'Every song here has come up tonight',
    },
  },
};
