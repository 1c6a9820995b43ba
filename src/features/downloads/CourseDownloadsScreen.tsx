import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import Download from 'lucide-react-native/icons/download';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CourseBanner } from '@/components/CourseBanner';
import { CourseDownloadBar } from '@/components/downloads/CourseDownloadBar';
import { BottomBar } from '@/components/layout/BottomBar';
import { EmptyState } from '@/components/layout/EmptyState';
import { ListCell } from '@/components/layout/ListCell';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { useScrollProps } from '@/components/layout/use-scroll-props';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ListGroup, ListGroupItem } from '@/components/ui/ListGroup';
import { Text } from '@/components/ui/Text';
import { createSourceTarget, type DownloadTarget } from '@/offline/downloads/download-target';
import type { ContentModule } from '@/services/generated/api';
import { RemoveDownloadSheet } from './components/RemoveDownloadSheet';
import { SavedFileRow } from './components/SavedFileRow';
import { useCourseDownloads } from './hooks/use-course-downloads';
import { listSavedFileItems } from './saved-file-items';

interface ModuleHeadingProps {
  modules: ContentModule[];
  moduleId: string;
}

function ModuleHeading({ modules, moduleId }: ModuleHeadingProps): ReactElement {
  const { t } = useTranslation();
  const module = modules.find(({ id }) => id === moduleId);
  if (!module) return <View className="h-3" />;
  return (
    <Text
      role="heading"
      variant="overline"
      color="muted-foreground"
      numberOfLines={2}
      className="mb-3 mt-5"
    >
      {t('notes.moduleHeading', { number: modules.indexOf(module) + 1, title: module.title })}
    </Text>
  );
}

export function CourseDownloadsScreen({
  route,
}: StaticScreenProps<{ courseId: string }>): ReactElement {
  const { courseId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const scrollProps = useScrollProps();
  const { content, target, savedDownloads, usageText, isComplete } = useCourseDownloads(courseId);
  const [removalTarget, setRemovalTarget] = useState<DownloadTarget | null>(null);

  const removeAllButton = savedDownloads.length > 0 && (
    <IconButton
      icon={Trash}
      label={t('downloads.action.removeAll')}
      onPress={() => setRemovalTarget(target)}
    />
  );
  const courseSummary = content && (
    <View className="gap-3">
      <ListGroup>
        <CourseBanner course={content.course} caption={usageText} />
      </ListGroup>
      {!isComplete && <CourseDownloadBar content={content} />}
    </View>
  );

  return (
    <Screen>
      <ScreenHeader title={t('downloads.onThisPhone')} actions={removeAllButton} />
      <FlashList
        CellRendererComponent={ListCell}
        {...scrollProps}
        data={listSavedFileItems(savedDownloads)}
        keyExtractor={({ download }) => download.id}
        ListHeaderComponent={courseSummary}
        ListEmptyComponent={<EmptyState icon={Download} title={t('downloads.courseEmptyTitle')} />}
        renderItem={({ item: { download, index, itemCount } }) => (
          <>
            {index === 0 && (
              <ModuleHeading modules={content?.modules ?? []} moduleId={download.moduleId} />
            )}
            <ListGroupItem index={index} itemCount={itemCount}>
              <SavedFileRow
                download={download}
                onRemove={() => setRemovalTarget(createSourceTarget(download))}
              />
            </ListGroupItem>
          </>
        )}
      />
      <BottomBar>
        <Button
          label={t('downloads.openCourse')}
          onPress={() => navigation.navigate('CourseOutline', { courseId })}
        />
      </BottomBar>
      <RemoveDownloadSheet target={removalTarget} onClose={() => setRemovalTarget(null)} />
    </Screen>
  );
}
