import { t } from 'i18next';
import type { ReactElement } from 'react';
import { LinkedProjects } from '@/components/projects/LinkedProjects';
import { CourseQuestionsRow } from '@/components/questions/CourseQuestionsRow';
import type { ChoiceOption } from '@/components/ui/choice';
import type { CourseContent } from '@/services/generated/api';
import type { ContentProps } from '../content-selectors';
import { CourseNotesHeader } from './CourseNotesHeader';
import { GradeList } from './GradeList';
import { MilestoneList } from './MilestoneList';
import { ModuleList } from './ModuleList';

const STAFF_SECTIONS = ['modules', 'milestones'] as const;
const STUDENT_SECTIONS = [...STAFF_SECTIONS, 'grades', 'notes'] as const;

export type OutlineSection = (typeof STUDENT_SECTIONS)[number];

export function listOutlineSections({ enrollment }: CourseContent): ChoiceOption<OutlineSection>[] {
  const sections = enrollment ? STUDENT_SECTIONS : STAFF_SECTIONS;
  return sections.map((value) => ({ value, label: t(`learning.${value}`) }));
}

interface OutlineSectionsProps extends ContentProps {
  section: OutlineSection;
}

export function OutlineSections({ content, section }: OutlineSectionsProps): ReactElement {
  return (
    <>
      {section === 'modules' && <ModuleList content={content} />}
      {section === 'modules' && <CourseQuestionsRow courseId={content.course.id} />}
      {section === 'modules' && <LinkedProjects courseId={content.course.id} />}
      {section === 'milestones' && <MilestoneList content={content} />}
      {section === 'grades' && <GradeList courseId={content.course.id} />}
      {section === 'notes' && <CourseNotesHeader content={content} />}
    </>
  );
}
