export const videos = {
  play: 'Play karaoke video',
  listenToOriginal: 'Listen to the original',
  sectionTitle: 'Karaoke videos',
  moreVideos: 'More videos',
  credit: 'Videos from {{name}}',
  terms: 'Terms of service',
  search: {
    offline: {
      title: 'Videos need a connection',
      detail: "They will load when you're back online.",
    },
    unreachable: {
      title: 'Videos need a connection',
      detail: 'Check your connection and try again.',
    },
    deferred: {
      title: 'Want to see videos?',
      detail: 'Few video searches are left for today, so we search only when you ask.',
    },
    limited: {
      title: 'Video search is at its limit',
      detail:
        'Videos need a connection to the video site, and our searches there are used up for now.',
    },
    down: {
      title: 'Video search is down',
      detail: "Videos need a connection to the video site, and ours isn't working right now.",
    },
    empty: {
      title: 'No videos found',
      detail: 'The video site found nothing for this song.',
    },
  },
  findVideos: 'Find videos',
  searchOnPlatform: 'Search on {{name}}',
  editSearch: 'Edit search',
  editSearchHint: 'Try another spelling, or fewer words.',
  loadingVideo: 'Loading video',
  loadFailed: "Couldn't load this video",
  playsWhenOnline: "This one will play when you're back online.",
  blocked: "This video can't play here",
  nextVideo: 'Next video',
  openExternally: 'Open outside the app',
  fullScreen: 'Full screen',
  exitFullScreen: 'Exit full screen',
  saveWithFavorite: 'Save with favorite',
  saved: 'Video saved',
  removed: 'Saved video removed',
  needsFolder: 'Choose a folder to save this video.',
};
