import type { ReactElement } from 'react';
import { IconTile } from '@/components/ui/IconTile';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import type { NotificationSummary } from './notification-summary';

interface ChangeListSheetProps {
  summary: NotificationSummary | null;
  onSelect(part: NotificationSummary): void;
  onClose(): void;
}

/** Lists the materials or milestones of one notification. */
export function ChangeListSheet({
  summary,
  onSelect,
  onClose,
}: ChangeListSheetProps): ReactElement {
  return (
    <Sheet isOpen={summary !== null} onClose={onClose} title={summary?.title ?? ''}>
      <ListGroup>
        {summary?.parts?.map((part) => (
          <ListRow
            key={part.id}
            title={part.title}
            subtitle={part.detail}
            leading={<IconTile icon={part.icon} tone={part.tone} />}
            {...(part.openSubject && { hasChevron: true, onPress: () => onSelect(part) })}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
