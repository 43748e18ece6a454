import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { LabeledAction } from '../components/labeled-action';

const LABEL_KEYS = { Charts: 'favorites.browseCharts', Search: 'catalog.searchSongs' } as const;

/** Returns the action of an empty state that closes any pushed screens and opens `tabName`. */
export function useTabAction(tabName: keyof typeof LABEL_KEYS): LabeledAction {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return {
    label: t(LABEL_KEYS[tabName]),
    onPress: () => navigation.navigate('Main', { screen: tabName }, { pop: true }),
  };
}
