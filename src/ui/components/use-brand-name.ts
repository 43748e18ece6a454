import { useTranslation } from 'react-i18next';

/** Returns a function that maps a catalog brand to its name in the app's language. */
export function useBrandName(): (brand: string) => string {
  const { t } = useTranslation();
  return brand => t(`catalog.brandNames.${brand}`, { defaultValue: brand });
}
