export const search = {
  fieldLabel: 'Search songs',
  placeholder: 'Title, artist, number or ㅊㅅ',
  shortPlaceholder: 'Title or artist',
  clearField: 'Clear search',
  recentSearches: 'Recent searches',
  clearRecent: 'Clear',
  firstResults: 'First {{count}} songs',
  similarResults: 'Similar results',
  offlineResults: 'offline results',
  incomplete: 'Download incomplete – some songs may be missing',
  noResults: {
    title: 'No songs found',
    message: 'Try the initials, or fewer words.',
    action: 'Search videos instead',
  },
  hints: {
    heading: 'Ways to search',
    initials: { title: 'Just the initials', detail: 'Finds 밤편지' },
    alias: { title: 'Either artist name', detail: 'Also finds 아이유' },
    combined: { title: 'Artist and title together', detail: 'In any order' },
  },
};
