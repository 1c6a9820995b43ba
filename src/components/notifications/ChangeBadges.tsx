import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnopenedChanges } from '@/queries/notifications/material-changes';
import type { Material } from '@/services/generated/api';
import { Badge } from '../ui/Badge';

/** Marks an added or replaced material until the student opens it. */
export function MaterialChangeBadge({ material }: { material: Material }): ReactElement | null {
  const { t } = useTranslation();
  const [change] = useUnopenedChanges([material]);
  if (!change) return null;
  const label = t(
    change.type === 'added' ? 'notifications.badge.new' : 'notifications.badge.updated',
  );
  return <Badge tone="interior" label={label} className="mt-1" />;
}

/** Marks a module while one of its `materials` has a `MaterialChangeBadge`. */
export function ModuleChangeBadge({ materials }: { materials: Material[] }): ReactElement | null {
  const { t } = useTranslation();
  const changes = useUnopenedChanges(materials);
  if (changes.length === 0) return null;
  return <Badge tone="interior" label={t('notifications.badge.updated')} className="mt-1" />;
}
