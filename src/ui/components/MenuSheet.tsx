import type { LucideIcon } from 'lucide-react-native';
import { useRef, type ReactNode } from 'react';

import { RowCard } from './Card';
import { CardRow } from './CardRow';
import type { LabeledAction } from './labeled-action';
import { Sheet } from './Sheet';

export interface MenuItem extends LabeledAction {
  icon: LucideIcon;
  isDestructive?: boolean;
  /** Set on every item of a menu that chooses one of several values. */
  isChecked?: boolean;
}

interface MenuSheetProps {
  isVisible: boolean;
  title: string;
  subtitle?: string;
  items: readonly MenuItem[];
  onClose: () => void;
}

/** Runs the selected item after the sheet is dismissed, so that it can open a system sheet. */
export function MenuSheet({ items, ...sheetProps }: MenuSheetProps): ReactNode {
  const selectedItem = useRef<MenuItem>(undefined);

  function selectItem(item: MenuItem): void {
    selectedItem.current = item;
    sheetProps.onClose();
  }

  function runSelectedItem(): void {
    selectedItem.current?.onPress();
    selectedItem.current = undefined;
  }

  return (
    <Sheet {...sheetProps} onDismissed={runSelectedItem}>
      <RowCard>
        {items.map(item => (
          <CardRow
            key={item.label}
            icon={item.icon}
            title={item.label}
            isDestructive={item.isDestructive}
            isChecked={item.isChecked}
            showsChevron={false}
            onPress={() => selectItem(item)}
          />
        ))}
      </RowCard>
    </Sheet>
  );
}
