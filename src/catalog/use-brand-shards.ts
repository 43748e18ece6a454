import { useCatalog } from './catalog-context';
import type { BrandShards } from './song-shards';

const NO_SHARDS: BrandShards = new Map();

/** Returns `null` while the shards of `brand` are being read from storage. */
export function useBrandShards(brand: string | null): BrandShards | null {
  return useCatalog(({ catalog, isLoading }) => {
    const shards = brand === null ? undefined : catalog?.shardsByBrand.get(brand);
    return shards ?? (isLoading ? null : NO_SHARDS);
  });
}
