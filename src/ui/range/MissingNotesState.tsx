import AudioLines from 'lucide-react-native/icons/audio-lines';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BrandIndex } from '../../search/brand-index';
import { MissingCatalogState } from '../charts/MissingCatalogState';
import { useIsCatalogMissing } from '../charts/use-is-catalog-missing';
import { EmptyState } from '../components/EmptyState';
import { SongListSkeleton } from '../components/SongListSkeleton';
import { useBrandName } from '../components/use-brand-name';

interface MissingNotesStateProps {
  /** Null while it is read or built. Otherwise none of its songs has a highest note. */
  brandIndex: BrandIndex | null;
  onBack: () => void;
}

export function MissingNotesState({ brandIndex, onBack }: MissingNotesStateProps): ReactNode {
  const { t } = useTranslation();
  const getBrandName = useBrandName();
  const isCatalogMissing = useIsCatalogMissing();
  if (brandIndex === null) {
    return isCatalogMissing ? <MissingCatalogState /> : <SongListSkeleton />;
  }
  return (
    <EmptyState
      icon={AudioLines}
      title={t('range.noNotes.title', { brand: getBrandName(brandIndex.brand) })}
      message={t('range.noNotes.message')}
      action={{ label: t('range.noNotes.action'), onPress: onBack }}
    />
  );
}
