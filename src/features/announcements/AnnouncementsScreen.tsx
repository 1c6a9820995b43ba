import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BottomBar } from '@/components/layout/BottomBar';
import { EmptyState } from '@/components/layout/EmptyState';
import { QueryList } from '@/components/layout/QueryList';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Button } from '@/components/ui/Button';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useIsStaff } from '@/hooks/use-role';
import { useCourseAnnouncements } from '@/queries/announcements/announcements';
import { useCourseContent } from '@/queries/courses/course-content';
import { ReceivedAnnouncement } from './ReceivedAnnouncement';
import { SentAnnouncement } from './SentAnnouncement';

export function AnnouncementsScreen({
  route,
}: StaticScreenProps<{ courseId: string }>): ReactElement {
  const { t } = useTranslation();
  const { courseId } = route.params;
  const navigation = useNavigation();
  const isStaff = useIsStaff();
  const course = useCourseContent(courseId).data?.course;
  const query = useCourseAnnouncements(courseId);

  return (
    <Screen>
      <ScreenHeader title={t('announcements.title')} subtitle={course?.title} />
      <QueryList
        query={query}
        skeleton={<SkeletonRows rowCount={3} />}
        errorTitle={t('announcements.errorTitle')}
        emptyState={
          <EmptyState
            icon={Megaphone}
            title={t('announcements.emptyTitle')}
            description={t(`announcements.emptyDescription.${isStaff ? 'staff' : 'student'}`)}
          />
        }
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <View className="pb-3">
            {isStaff ? (
              <SentAnnouncement
                announcement={item}
                onPress={() =>
                  navigation.navigate('Announcement', { courseId, announcementId: item.id })
                }
              />
            ) : (
              <ReceivedAnnouncement key={item.id} announcement={item} />
            )}
          </View>
        )}
      />
      {isStaff && (
        <BottomBar>
          <Button
            icon={Plus}
            label={t('announcements.create')}
            onPress={() => navigation.navigate('NewAnnouncement', { courseId })}
          />
        </BottomBar>
      )}
    </Screen>
  );
}
