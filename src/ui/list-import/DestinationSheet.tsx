import Folder from 'lucide-react-native/icons/folder';
import Folders from 'lucide-react-native/icons/folders';
import ListMusic from 'lucide-react-native/icons/list-music';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { sortFolders } from '../../favorites/collection';
import { useFavoritesStore, useFolderSummaries } from '../../favorites/FavoritesProvider';
import { RowCard } from '../components/Card';
import { CardRow } from '../components/CardRow';
import { FolderChoiceSheet } from '../favorites/FolderChoiceSheet';
import { formatDestination, type Destination } from './use-destination';

export const DESTINATION_ICONS = { queue: ListMusic, folder: Folder, listedFolders: Folders };

interface DestinationSheetProps {
  isVisible: boolean;
  destination: Destination;
  /** The folders that the list names. */
  folderNames: string[];
  onChoose: (destination: Destination) => void;
  onClose: () => void;
}

function getDestinationId(destination: Destination): string {
  return destination.kind === 'folder' ? destination.folder.id : destination.kind;
}

export function DestinationSheet({
  isVisible,
  destination,
  folderNames,
  onChoose,
  onClose,
}: DestinationSheetProps): ReactNode {
  const { t } = useTranslation();
  const store = useFavoritesStore();
  const folders = useFolderSummaries();

  function chooseDestination(option: Destination): void {
    onChoose(option);
    onClose();
  }

  function chooseNewFolder(): void {
    const folder = sortFolders(store.getState().collection.folders).pop();
    if (folder) {
      chooseDestination({ kind: 'folder', folder });
    }
  }

  function renderOption(option: Destination, detail?: string): ReactNode {
    return (
      <CardRow
        key={getDestinationId(option)}
        icon={DESTINATION_ICONS[option.kind]}
        title={formatDestination(t, option)}
        detail={detail}
        isChecked={getDestinationId(option) === getDestinationId(destination)}
        showsChevron={false}
        onPress={() => chooseDestination(option)}
      />
    );
  }

  return (
    <FolderChoiceSheet
      isVisible={isVisible}
      title={t('listImport.saveTo')}
      onFolderCreated={chooseNewFolder}
      onClose={onClose}
    >
      <RowCard>
        {folderNames.length > 0 &&
          renderOption({ kind: 'listedFolders', folderNames }, t('listImport.asInList'))}
        {renderOption({ kind: 'queue' })}
      </RowCard>
      <RowCard>
        {folders.map(folder =>
          renderOption(
            { kind: 'folder', folder },
            t('common.songCount', { count: folder.favorites.length }),
          ),
        )}
      </RowCard>
    </FolderChoiceSheet>
  );
}
