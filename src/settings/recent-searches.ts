const MAX_RECENT_SEARCH_COUNT = 10;
// Bounds the size of the settings document. Search finds nothing for a longer query.
const MAX_RECENT_SEARCH_LENGTH = 200;

/** Returns `recentSearches` with `query` first and without an earlier occurrence of it. */
export function addRecentSearch(recentSearches: string[], query: string): string[] {
  const entry = query.trim();
  if (entry === '' || entry.length > MAX_RECENT_SEARCH_LENGTH) {
    return recentSearches;
  }
  const otherEntries = recentSearches.filter(other => other.toLowerCase() !== entry.toLowerCase());
  return [entry, ...otherEntries].slice(0, MAX_RECENT_SEARCH_COUNT);
}
