import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Discipline } from '@/services/generated/api';
import { Badge } from './ui/Badge';

interface DisciplineBadgeProps {
  discipline: Discipline;
  className?: string;
}

export function DisciplineBadge({ discipline, className }: DisciplineBadgeProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Badge tone={discipline} label={t(`common.discipline.${discipline}`)} className={className} />
  );
}
