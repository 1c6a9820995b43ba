import { createURL } from 'expo-linking';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { useErrorToast } from '@/hooks/use-error-toast';
import type { Course } from '@/services/generated/api';
import { useSession } from '@/session/session-context';

export function ShareCourseButton({ course }: { course: Course }): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useSession().device;
  const showError = useErrorToast();

  function shareCourse(): void {
    const url = createURL(`courses/${course.id}`);
    sharing
      .shareText(t('catalogue.detail.shareText', { title: course.title, url }))
      .catch(showError);
  }

  return (
    <IconButton
      variant="glass"
      icon={Share2}
      label={t('catalogue.detail.share')}
      onPress={shareCourse}
    />
  );
}
