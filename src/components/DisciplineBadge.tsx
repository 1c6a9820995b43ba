import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Discipline } from '@/services/generated/api';
import { Badge } from './ui/Badge';

export function DisciplineBadge({ discipline }: { discipline: Discipline }): ReactElement {
  const { t } = useTranslation();
  return <Badge tone={discipline} label={t(`common.discipline.${discipline}`)} />;
}
