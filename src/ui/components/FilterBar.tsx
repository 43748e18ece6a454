import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomBar } from './BottomBar';
import { QueryField } from './QueryField';
import { useDebouncedQuery } from './use-debounced-query';

interface FilterBarProps {
  /** The placeholder and accessibility label. It defaults to "Filter songs". */
  label?: string;
  initialText?: string;
  /** Receives the trimmed text once typing stops. */
  onChangeQuery: (query: string) => void;
  onFocus?: () => void;
  /** A control after the field. */
  children?: ReactNode;
}

/** The field under a list that narrows it. It must be the last child of its `Screen`. */
export function FilterBar({
  label,
  initialText,
  onChangeQuery,
  onFocus,
  children,
}: FilterBarProps): ReactNode {
  const { t } = useTranslation();
  const { changeText, applyText } = useDebouncedQuery(onChangeQuery);
  const fieldLabel = label ?? t('search.filterLabel');

  return (
    <BottomBar>
      <QueryField
        label={fieldLabel}
        placeholder={fieldLabel}
        initialText={initialText}
        onChangeText={changeText}
        onSubmit={applyText}
        onFocus={onFocus}
      />
      {children}
    </BottomBar>
  );
}
