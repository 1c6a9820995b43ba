import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkedProjects } from '@/components/projects/LinkedProjects';
import { CourseQuestionsRow } from '@/components/questions/CourseQuestionsRow';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { ContentProps } from '../content-selectors';
import { CourseNotesHeader } from './CourseNotesHeader';
import { GradeList } from './GradeList';
import { MilestoneList } from './MilestoneList';
import { ModuleList } from './ModuleList';

const STAFF_SECTIONS = ['modules', 'milestones'] as const;
const STUDENT_SECTIONS = [...STAFF_SECTIONS, 'grades', 'notes'] as const;

export type OutlineSection = (typeof STUDENT_SECTIONS)[number];

interface OutlineSectionsProps extends ContentProps {
  section: OutlineSection;
  onSelect(section: OutlineSection): void;
}

export function OutlineSections({
  content,
  section,
  onSelect,
}: OutlineSectionsProps): ReactElement {
  const { t } = useTranslation();
  const sections = content.enrollment ? STUDENT_SECTIONS : STAFF_SECTIONS;

  return (
    <>
      <SegmentedControl
        role="tab"
        label={t('learning.sections')}
        options={sections.map((value) => ({ value, label: t(`learning.${value}`) }))}
        value={section}
        onChange={onSelect}
      />
      {section === 'modules' && <ModuleList content={content} />}
      {section === 'modules' && <CourseQuestionsRow courseId={content.course.id} />}
      {section === 'modules' && <LinkedProjects courseId={content.course.id} />}
      {section === 'milestones' && <MilestoneList content={content} />}
      {section === 'grades' && <GradeList courseId={content.course.id} />}
      {section === 'notes' && <CourseNotesHeader content={content} />}
    </>
  );
}
