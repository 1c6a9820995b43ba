import {
  CommonActions,
  useFocusEffect,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { SectionTabs } from '@/components/layout/SectionTabs';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { useCourseContent } from '@/queries/courses/course-content';
import type { Course } from '@/services/generated/api';
import { EditorFallback } from './components/EditorFallback';
import { DetailsSection } from './courses/DetailsSection';
import { EditorHeader } from './courses/EditorHeader';
import { PublishCard } from './courses/PublishCard';
import { QueuedCopy } from './courses/QueuedCopy';
import { getCourseDraftId } from './draft-ids';
import { EDITOR_SECTIONS, type CourseEditorParams } from './editor-sections';
import { usePublishing } from './hooks/use-publishing';
import { useQueuedCopies } from './hooks/use-queued-copies';
import { useUnsavedTitle } from './hooks/use-unsaved-title';
import { MilestonesSection } from './milestones/MilestonesSection';
import { ModulesSection } from './modules/ModulesSection';

/** The Students section belongs to the roster feature, so the navigator passes it in. */
interface RosterComponents {
  Roster: ComponentType<{ course: Course }>;
  RosterAction: ComponentType<{ course: Course }>;
}

function CourseEditor({
  courseId,
  section = 'modules',
  moduleId,
  Roster,
  RosterAction,
}: CourseEditorParams & RosterComponents): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useCourseContent(courseId);
  const content = query.data;
  const unsavedTitle = useUnsavedTitle(content);
  const publishing = usePublishing(courseId, unsavedTitle);
  useFocusEffect(query.refetchIfStale);
  if (!content) return <EditorFallback query={query} draftId={getCourseDraftId(courseId)} />;

  // As route parameters, the section and module are restored when Android ends the app mid-pick.
  const setParams = (params: Partial<CourseEditorParams>): void =>
    navigation.dispatch(CommonActions.setParams(params));
  const header = (
    <>
      <SyncBanner hasRefreshError={query.error !== null} onRetry={query.refetch} />
      {(section === 'details' || !content.course.published) && (
        <PublishCard course={content.course} publishing={publishing} />
      )}
    </>
  );

  return (
    <Screen>
      <EditorHeader
        course={content.course}
        hasDraft={unsavedTitle !== undefined}
        action={section === 'students' ? <RosterAction course={content.course} /> : undefined}
      />
      <SectionTabs
        label={t('staff.editor.title')}
        options={EDITOR_SECTIONS.map((value) => ({
          value,
          label: t(`staff.editor.sections.${value}`),
        }))}
        value={section}
        onChange={(value) => setParams({ section: value })}
      />
      {section === 'details' && <DetailsSection content={content} header={header} />}
      {section === 'modules' && (
        <ModulesSection
          content={content}
          header={header}
          expandedId={moduleId === undefined ? content.modules[0]?.id : moduleId}
          onExpand={(id) => setParams({ moduleId: id })}
          onRefresh={query.refetch}
        />
      )}
      {section === 'milestones' && (
        <MilestonesSection content={content} header={header} onRefresh={query.refetch} />
      )}
      {section === 'students' && <Roster course={content.course} />}
    </Screen>
  );
}

export function CourseEditorScreen({
  route: { params },
  ...rosterComponents
}: StaticScreenProps<CourseEditorParams> & RosterComponents): ReactElement {
  const isQueuedCopy = useQueuedCopies().some(({ recordId }) => recordId === params.courseId);
  return isQueuedCopy ? (
    <QueuedCopy />
  ) : (
    <CourseEditor key={params.courseId} {...params} {...rosterComponents} />
  );
}
