import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '@/components/ui/ChipGroup';
import type { ChoiceOption } from '@/components/ui/choice';
import { SearchField } from '@/components/ui/SearchField';
import type { CourseFilter } from '@/queries/courses/catalogue';
import type { Discipline } from '@/services/generated/api';
import { DISCIPLINES } from '@server/features/courses/courses.rules';

interface CatalogueFiltersProps {
  filter: CourseFilter;
  onChange(filter: CourseFilter): void;
}

export function CatalogueFilters({ filter, onChange }: CatalogueFiltersProps): ReactElement {
  const { t } = useTranslation();
  const options: ChoiceOption<Discipline | 'all'>[] = [
    { value: 'all', label: t('catalogue.allDisciplines') },
    ...DISCIPLINES.map((value) => ({ value, label: t(`common.discipline.${value}`) })),
  ];

  return (
    <>
      <SearchField
        placeholder={t('catalogue.searchPlaceholder')}
        value={filter.searchText ?? ''}
        onChangeText={(searchText) => onChange({ ...filter, searchText })}
      />
      <ChipGroup
        label={t('catalogue.disciplineFilter')}
        options={options}
        value={filter.discipline ?? 'all'}
        onChange={(value) =>
          onChange({ ...filter, discipline: value === 'all' ? undefined : value })
        }
      />
    </>
  );
}
