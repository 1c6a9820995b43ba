import { t } from 'i18next';
import type { ChoiceOption } from '@/components/ui/choice';
import type { ProjectStatus } from '@/services/generated/api';
import { PROJECT_STATUSES } from '@server/features/projects/projects.rules';

export function listStatusOptions(): ChoiceOption<ProjectStatus>[] {
  return PROJECT_STATUSES.map((value) => ({ value, label: t(`projects.status.${value}`) }));
}
