import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../components/EmptyState';
import type { LabeledAction } from '../components/labeled-action';

export function NoFilterResults({ action }: { action?: LabeledAction }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={SearchX}
      title={t('search.noResults.title')}
      message={t('search.noResults.message')}
      action={action}
    />
  );
}
