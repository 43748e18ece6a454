import FolderPlus from 'lucide-react-native/icons/folder-plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/Button';
import { Sheet } from '../components/Sheet';
import type { SheetPanelProps } from '../components/SheetPanel';
import { FolderNameSheet } from './FolderNameSheet';

interface FolderChoiceSheetProps extends Omit<SheetPanelProps, 'footer'> {
  onFolderCreated: () => void;
}

/** A sheet whose `children` list folders. It is hidden while its "New folder" form is open. */
export function FolderChoiceSheet({
  isVisible,
  onFolderCreated,
  ...sheetProps
}: FolderChoiceSheetProps): ReactNode {
  const { t } = useTranslation();
  const [isCreatingFolder, setIsCreatingFolder] = useState(false);

  return (
    <>
      <Sheet
        {...sheetProps}
        isVisible={isVisible && !isCreatingFolder}
        footer={
          <Button
            icon={FolderPlus}
            label={t('favorites.newFolder')}
            variant="secondary"
            onPress={() => setIsCreatingFolder(true)}
          />
        }
      />
      <FolderNameSheet
        isVisible={isCreatingFolder}
        onSaved={onFolderCreated}
        onClose={() => setIsCreatingFolder(false)}
      />
    </>
  );
}
