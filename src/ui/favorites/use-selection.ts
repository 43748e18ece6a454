import { usePreventRemove } from '@react-navigation/native';
import { useCallback, useState } from 'react';

export interface Selection {
  /** Null unless the user is selecting. */
  selectedIds: ReadonlySet<string> | null;
  /** Starts to select, with exactly `ids`. */
  selectIds: (ids: string[]) => void;
  toggleId: (id: string) => void;
  endSelection: () => void;
}

/** Back ends a selection instead of leaving the screen. */
export function useSelection(): Selection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const selectIds = useCallback((ids: string[]) => setSelectedIds(new Set(ids)), []);
  const endSelection = useCallback(() => setSelectedIds(null), []);
  const toggleId = useCallback(
    (id: string) =>
      setSelectedIds(currentIds => {
        const nextIds = new Set(currentIds);
        if (!nextIds.delete(id)) {
          nextIds.add(id);
        }
        return nextIds;
      }),
    [],
  );
  usePreventRemove(selectedIds !== null, endSelection);
  return { selectedIds, selectIds, toggleId, endSelection };
}
