import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../components/IconButton';
import type { MenuTarget } from './FolderMenu';
import { formatFolderName } from './format-text';

interface FolderMenuButtonProps {
  target: MenuTarget;
  onPress: (target: MenuTarget) => void;
}

/** Renders nothing for an empty list that cannot be renamed, whose menu would have no item. */
export function FolderMenuButton({ target, onPress }: FolderMenuButtonProps): ReactNode {
  const { t } = useTranslation();
  const { folder, favorites } = target;
  if ((!folder || folder.isDefault) && favorites.length === 0) {
    return null;
  }
  return (
    <IconButton
      icon={Ellipsis}
      label={t('favorites.folderOptions', { name: formatFolderName(t, folder) })}
      color="textSecondary"
      onPress={() => onPress(target)}
    />
  );
}
