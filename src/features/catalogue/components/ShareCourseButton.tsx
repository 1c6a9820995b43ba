import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { useErrorToast } from '@/hooks/use-error-toast';
import type { Course } from '@/services/generated/api';
import { useSession } from '@/session/session-context';
import { getCoursePagePath } from '@server/features/pages/pages.rules';

export function ShareCourseButton({ course }: { course: Course }): ReactElement {
  const { t } = useTranslation();
  const { apiUrl, device } = useSession();
  const showError = useErrorToast();

  function shareCourse(): void {
    const url = apiUrl + getCoursePagePath(course.id);
    device.sharing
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
