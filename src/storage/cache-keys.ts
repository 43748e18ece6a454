/** Marks the storage keys whose values can be downloaded again. Clear cache deletes only these. */
export const CACHE_KEY_PREFIX = 'cache/';
