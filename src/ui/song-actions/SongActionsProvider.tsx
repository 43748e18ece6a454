import { useState, type ReactNode } from 'react';

import { SongActionsContext, type SongActionsTarget } from '../components/song-actions-context';
import { FolderPicker } from '../favorites/FolderPicker';
import { SongActionsSheet } from './SongActionsSheet';

/** Holds the one sheet that every song row opens. It must be inside the `NavigationContainer`. */
export function SongActionsProvider({ children }: { children: ReactNode }): ReactNode {
  // `target` outlasts its sheet, which still shows it while closing.
  const [target, setTarget] = useState<SongActionsTarget>();
  const [openSheet, setOpenSheet] = useState<'actions' | 'folders'>();
  const [openSongActions] = useState(() => (nextTarget: SongActionsTarget) => {
    setTarget(nextTarget);
    setOpenSheet('actions');
  });

  return (
    <>
      <SongActionsContext value={openSongActions}>{children}</SongActionsContext>
      {target && (
        <>
          <SongActionsSheet
            {...target}
            isVisible={openSheet === 'actions'}
            onChooseFolders={() => setOpenSheet('folders')}
            onClose={() => setOpenSheet(undefined)}
          />
          <FolderPicker
            song={target.song}
            isVisible={openSheet === 'folders'}
            onClose={() => setOpenSheet(undefined)}
          />
        </>
      )}
    </>
  );
}
