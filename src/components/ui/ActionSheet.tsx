import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { IconTile } from './IconTile';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface SheetAction {
  label: string;
  description?: string;
  icon: LucideIcon;
  isDestructive?: boolean;
  onPress(): void;
}

interface ActionSheetProps {
  isOpen: boolean;
  onClose(): void;
  title: string;
  actions: SheetAction[];
  /** Shows what the actions apply to. */
  children?: ReactNode;
}

/** A menu. It closes before it runs the chosen action. */
export function ActionSheet({
  isOpen,
  onClose,
  title,
  actions,
  children,
}: ActionSheetProps): ReactElement {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      {children}
      <ListGroup>
        {actions.map(({ label, description, icon, isDestructive, onPress }) => (
          <ListRow
            key={label}
            title={label}
            titleColor={isDestructive ? 'danger' : 'foreground'}
            subtitle={description}
            leading={<IconTile icon={icon} tone={isDestructive ? 'danger' : 'primary'} />}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
