import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { FolderSummary } from '../../favorites/FavoritesProvider';
import { IconButton } from '../components/IconButton';
import { formatFolderName } from './format-text';

interface FolderMenuButtonProps {
  folder: FolderSummary;
  onPress: (folder: FolderSummary) => void;
}

/** Renders nothing for an empty default folder, whose menu would have no item. */
export function FolderMenuButton({ folder, onPress }: FolderMenuButtonProps): ReactNode {
  const { t } = useTranslation();
  if (folder.isDefault && folder.favorites.length === 0) {
    return null;
  }
  return (
    <IconButton
      icon={Ellipsis}
      label={t('favorites.folderOptions', { name: formatFolderName(t, folder) })}
      color="textSecondary"
      onPress={() => onPress(folder)}
    />
  );
}
