import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { CollectionState } from '../../storage/collection-store';
import { ROW_GAP } from '../theme/metrics';
import { EmptyState } from './EmptyState';
import { Notice } from './Notice';
import { SongListSkeleton } from './SongListSkeleton';

type StorageState = Omit<CollectionState<unknown>, 'collection' | 'applyEdit'>;

interface StorageStateProps {
  /** Selects the message catalog. */
  name: 'favorites' | 'history' | 'queue';
  /** The selector hook of the collection's store, such as `useQueue`. */
  useCollection: <Selection>(selector: (state: StorageState) => Selection) => Selection;
}

/** Replaces the content of a screen whose collection is not loaded. */
export function UnloadedState({ name, useCollection }: StorageStateProps): ReactNode {
  const { t } = useTranslation();
  const loadStatus = useCollection(state => state.loadStatus);
  const loadCollection = useCollection(state => state.loadCollection);
  if (loadStatus === 'loading') {
    return <SongListSkeleton />;
  }
  return loadStatus === 'newer' ? (
    <EmptyState
      icon={CircleArrowUp}
      title={t(`${name}.newerTitle`)}
      message={t(`${name}.newerMessage`)}
    />
  ) : (
    <EmptyState
      icon={CircleAlert}
      title={t(`${name}.unreadableTitle`)}
      message={t('favorites.unreadableMessage')}
      action={{ label: t('common.retry'), onPress: loadCollection }}
    />
  );
}

/** Reports that some stored records were damaged, until the user closes it. */
export function DamageNotice({ name, useCollection }: StorageStateProps): ReactNode {
  const { t } = useTranslation();
  const hasDamageNotice = useCollection(state => state.hasDamageNotice);
  const dismissDamageNotice = useCollection(state => state.dismissDamageNotice);
  if (!hasDamageNotice) {
    return null;
  }
  return (
    <Notice
      variant="strip"
      icon={TriangleAlert}
      message={t(`${name}.damageTitle`)}
      detail={t(`${name}.damageMessage`)}
      action={{ label: t('common.close'), onPress: dismissDamageNotice }}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: ROW_GAP },
});
