import type { LucideIcon } from 'lucide-react-native';
import { useRef, type ReactElement, type ReactNode } from 'react';

import { IconTile } from './IconTile';
import { ListCard } from './ListCard';
import { ListRow } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';

export interface MenuAction {
  label: string;
  description?: string;
  icon: LucideIcon;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

interface ActionMenuProps extends Pick<
  SheetProps,
  'isOpen' | 'onClose' | 'title' | 'subtitle'
> {
  actions: MenuAction[];
  /** Shown above the actions. */
  children?: ReactNode;
}

/**
 * A sheet of actions. The chosen one runs after the sheet has closed, so it may
 * open the camera or a dialog. Keep the menu mounted while it closes.
 */
export function ActionMenu({
  actions,
  children,
  ...sheetProps
}: ActionMenuProps): ReactElement {
  const chosenActionRef = useRef<MenuAction | null>(null);

  function runChosenAction() {
    const action = chosenActionRef.current;
    chosenActionRef.current = null;
    action?.onPress();
  }

  return (
    <Sheet {...sheetProps} onClosed={runChosenAction}>
      {children}
      <ListCard>
        {actions.map(action => (
          <ListRow
            key={action.label}
            title={action.label}
            accessibilityLabel={action.label}
            titleColor={action.isDestructive ? 'destructive' : 'foreground'}
            subtitle={action.description}
            leading={
              <IconTile
                icon={action.icon}
                tone={action.isDestructive ? 'destructive' : 'accent'}
              />
            }
            isDisabled={action.isDisabled}
            onPress={() => {
              chosenActionRef.current = action;
              sheetProps.onClose();
            }}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
