import { useMemo } from 'react';

import { useCatalog } from './catalog-context';
import { getCharts, type Charts } from './charts';
import { useBrands } from './use-brands';

/** Returns the selected brand's charts, each ordered by rank. */
export function useCharts(): Charts {
  const chartSongs = useCatalog(state => state.catalog?.chartSongs);
  const { selectedBrand } = useBrands();
  return useMemo(() => getCharts(chartSongs ?? [], selectedBrand), [chartSongs, selectedBrand]);
}
