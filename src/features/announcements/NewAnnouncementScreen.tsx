import { useNavigation, usePreventRemove, type StaticScreenProps } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getAnnouncementFieldProps } from '@/components/announcements/announcement-field-props';
import { useSendAnnouncement } from '@/components/announcements/use-send-announcement';
import { DraftNotice } from '@/components/forms/DraftNotice';
import { FormSegmentedField } from '@/components/forms/FormSegmentedField';
import { FormTextField } from '@/components/forms/FormTextField';
import { useFormSubmit } from '@/components/forms/use-form-submit';
import { BottomBar } from '@/components/layout/BottomBar';
import { FormScrollView } from '@/components/layout/FormScrollView';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useDraftForm } from '@/hooks/use-draft-form';
import { useCourseContent } from '@/queries/courses/course-content';
import { RecipientPicker, type Recipient } from './RecipientPicker';

interface AnnouncementValues {
  body: string;
  audience: 'course' | 'chosen';
  students: Recipient[];
}

const EMPTY_VALUES: AnnouncementValues = { body: '', audience: 'course', students: [] };

export function NewAnnouncementScreen({
  route,
}: StaticScreenProps<{ courseId: string }>): ReactElement {
  const { t } = useTranslation();
  const { courseId } = route.params;
  const navigation = useNavigation();
  const course = useCourseContent(courseId).data?.course;
  const sendAnnouncement = useSendAnnouncement(courseId);
  const { form, restoredDraft, clearDraft } = useDraftForm(
    `new-announcement-${courseId}`,
    EMPTY_VALUES,
  );
  const [audience, students] = useWatch({ control: form.control, name: ['audience', 'students'] });
  const [isPicking, setIsPicking] = useState(false);
  const isCourseWide = audience === 'course';
  usePreventRemove(isPicking, () => setIsPicking(false));

  const sendAction = useFormSubmit(form, async ({ body }) => {
    const enrollmentIds = isCourseWide
      ? undefined
      : students.map(({ enrollmentId }) => enrollmentId);
    if (!(await sendAnnouncement(body, enrollmentIds))) return;
    await clearDraft();
    navigation.goBack();
  });

  if (isPicking) {
    return (
      <RecipientPicker
        courseId={courseId}
        value={students}
        onChange={(value) => form.setValue('students', value)}
        onDone={() => setIsPicking(false)}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('announcements.create')} subtitle={course?.title} />
      <FormScrollView>
        <DraftNotice draft={restoredDraft} />
        <FormSegmentedField
          control={form.control}
          name="audience"
          label={t('announcements.audience')}
          options={[
            { value: 'course', label: t('announcements.toCourse') },
            { value: 'chosen', label: t('announcements.toChosen') },
          ]}
        />
        {!isCourseWide && students.length > 0 && (
          <ListGroup>
            <ListRow
              title={students.map(({ fullName }) => fullName).join(', ')}
              leading={<IconTile icon={Users} />}
              hasChevron
              onPress={() => setIsPicking(true)}
            />
          </ListGroup>
        )}
        <FormTextField
          {...getAnnouncementFieldProps()}
          control={form.control}
          hint={t(isCourseWide ? 'announcements.courseHint' : 'announcements.chosenHint')}
        />
      </FormScrollView>
      <BottomBar>
        {!isCourseWide && students.length === 0 ? (
          <Button
            icon={Users}
            label={t('announcements.chooseStudents')}
            onPress={() => setIsPicking(true)}
          />
        ) : (
          <Button
            label={
              isCourseWide
                ? t('announcements.sendToCourse')
                : t('announcements.sendToStudents', { count: students.length })
            }
            onPress={sendAction.run}
          />
        )}
      </BottomBar>
    </Screen>
  );
}
