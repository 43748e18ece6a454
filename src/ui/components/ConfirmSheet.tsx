import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  isVisible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  isDestructive?: boolean;
  /** Does not close the sheet. */
  onConfirm: () => void;
  onClose: () => void;
  /** Content under the message. */
  children?: ReactNode;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  isDestructive = false,
  onConfirm,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation();
  const buttons = (
    <>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        onPress={onConfirm}
      />
      <Button label={t('common.cancel')} variant="secondary" onPress={sheetProps.onClose} />
    </>
  );

  return (
    <Sheet {...sheetProps} footer={buttons}>
      {message ? <AppText color="textSecondary">{message}</AppText> : null}
      {children}
    </Sheet>
  );
}
