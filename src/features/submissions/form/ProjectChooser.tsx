import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { Project, WorkItem } from '@/services/generated/api';

interface ProjectChooserProps {
  projects: Project[];
  project: Project;
  selectedItems: WorkItem[];
  onChange(projectId: string): void;
}

/** Each chip counts the selected items of its project. A single project is a heading. */
export function ProjectChooser({
  projects,
  project,
  selectedItems,
  onChange,
}: ProjectChooserProps): ReactElement {
  const { t } = useTranslation();
  if (projects.length === 1) return <SectionHeader title={project.title} />;
  const options = projects.map(({ id, title }) => {
    const selectedCount = selectedItems.filter(({ projectId }) => projectId === id).length;
    return {
      value: id,
      label: title,
      detail: selectedCount > 0 ? String(selectedCount) : undefined,
    };
  });
  return (
    <ChipGroup
      label={t('submissions.form.project')}
      options={options}
      value={project.id}
      onChange={onChange}
    />
  );
}
