import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkedProjects } from '@/components/projects/LinkedProjects';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { ContentProps } from '../content-selectors';
import { CourseNoteList } from './CourseNoteList';
import { GradeList } from './GradeList';
import { MilestoneList } from './MilestoneList';
import { ModuleList } from './ModuleList';

const STAFF_SECTIONS = ['modules', 'milestones'] as const;
const STUDENT_SECTIONS = [...STAFF_SECTIONS, 'grades', 'notes'] as const;

export type OutlineSection = (typeof STUDENT_SECTIONS)[number];

interface OutlineSectionsProps extends ContentProps {
  initialSection: OutlineSection;
}

export function OutlineSections({ content, initialSection }: OutlineSectionsProps): ReactElement {
  const { t } = useTranslation();
  const [section, setSection] = useState(initialSection);
  const sections = content.enrollment ? STUDENT_SECTIONS : STAFF_SECTIONS;

  return (
    <>
      <SegmentedControl
        role="tab"
        label={t('learning.sections')}
        options={sections.map((value) => ({ value, label: t(`learning.${value}`) }))}
        value={section}
        onChange={setSection}
      />
      {section === 'modules' && <ModuleList content={content} />}
      {section === 'modules' && <LinkedProjects courseId={content.course.id} />}
      {section === 'milestones' && <MilestoneList content={content} />}
      {section === 'grades' && <GradeList courseId={content.course.id} />}
      {section === 'notes' && <CourseNoteList content={content} />}
    </>
  );
}
