import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { LabeledAction } from '../components/labeled-action';

export function useBrowseChartsAction(): LabeledAction {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return {
    label: t('favorites.browseCharts'),
    onPress: () => navigation.navigate('Main', { screen: 'Charts' }),
  };
}
