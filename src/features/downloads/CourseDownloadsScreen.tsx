import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import Download from 'lucide-react-native/icons/download';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CourseDownloadBar } from '@/components/downloads/CourseDownloadBar';
import { BottomBar } from '@/components/layout/BottomBar';
import { EmptyState } from '@/components/layout/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { useScrollProps } from '@/components/layout/use-scroll-props';
import { Button } from '@/components/ui/Button';
import { ListGroupItem } from '@/components/ui/ListGroup';
import { createSourceTarget, type DownloadTarget } from '@/offline/downloads/download-target';
import { RemoveDownloadSheet } from './components/RemoveDownloadSheet';
import { SavedFileRow } from './components/SavedFileRow';
import { useCourseDownloads } from './hooks/use-course-downloads';

export function CourseDownloadsScreen({
  route,
}: StaticScreenProps<{ courseId: string }>): ReactElement {
  const { courseId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const scrollProps = useScrollProps();
  const { content, target, savedDownloads } = useCourseDownloads(courseId);
  const [removalTarget, setRemovalTarget] = useState<DownloadTarget | null>(null);

  return (
    <Screen>
      <ScreenHeader title={target.title} subtitle={t('downloads.onThisPhone')} />
      <FlashList
        {...scrollProps}
        data={savedDownloads}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={
          <View className="pb-4">{content && <CourseDownloadBar content={content} />}</View>
        }
        ListEmptyComponent={
          <EmptyState
            icon={Download}
            title={t('downloads.courseEmptyTitle')}
            action={{
              label: t('downloads.openCourse'),
              onPress: () => navigation.navigate('CourseOutline', { courseId }),
            }}
          />
        }
        renderItem={({ item, index }) => (
          <ListGroupItem index={index} itemCount={savedDownloads.length}>
            <SavedFileRow
              download={item}
              moduleTitle={content?.modules.find(({ id }) => id === item.moduleId)?.title}
              onRemove={() => setRemovalTarget(createSourceTarget(item))}
            />
          </ListGroupItem>
        )}
      />
      {savedDownloads.length > 0 && (
        <BottomBar>
          <Button
            variant="danger"
            icon={Trash}
            label={t('downloads.action.removeAll')}
            onPress={() => setRemovalTarget(target)}
          />
        </BottomBar>
      )}
      <RemoveDownloadSheet target={removalTarget} onClose={() => setRemovalTarget(null)} />
    </Screen>
  );
}
