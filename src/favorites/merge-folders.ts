import { MAX_FOLDER_COUNT, type Folder } from './collection';
import { isSameFolderName } from './folder-name';

interface MergedFolders {
  folders: Folder[];
  /** Maps the ID of each of `otherFolders` to its ID in `folders`, unless it exceeded the limit. */
  mergedIds: Map<string, string>;
}

/** Returns the folder that has the name of `folder`. Default folders match whatever their names. */
export function findNamesake(folders: Folder[], folder: Folder): Folder | undefined {
  return folders.find(({ isDefault, name }) =>
    folder.isDefault ? isDefault : isSameFolderName(name, folder.name),
  );
}

/** Joins folders by name, and appends the result of `copyFolder` for the others, up to the limit. */
export function mergeFolders(
  currentFolders: Folder[],
  otherFolders: Folder[],
  copyFolder: (folder: Folder, existingFolders: Folder[]) => Folder = folder => folder,
): MergedFolders {
  const folders = [...currentFolders];
  const mergedIds = new Map<string, string>();
  for (const folder of otherFolders) {
    const namesake = findNamesake(folders, folder);
    if (namesake) {
      mergedIds.set(folder.id, namesake.id);
    } else if (folders.length < MAX_FOLDER_COUNT) {
      const copy = copyFolder(folder, folders);
      mergedIds.set(folder.id, copy.id);
      folders.push(copy);
    }
  }
  return { folders, mergedIds };
}
