import { useNavigation } from '@react-navigation/native';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SyncMark } from '@/components/sync/SyncMark';
import { IconTile } from '@/components/ui/IconTile';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { getVideoRecordId } from '@/queries/courses/videos.mutations';
import { useUpload } from '@/queries/files/uploads';
import type { FileProps } from './FilePreview';
import { VideoFileRow } from './VideoFileRow';

/** A video's chapters, captions and poster, each of which is saved by itself. */
export function VideoFields({ courseId, material }: FileProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, chapters, fileKey } = material;
  // The poster of an uploading video belongs to the edit that attaches that video.
  const hasPosterRow = useUpload(fileKey) === null && fileKey !== null;
  return (
    <ListGroup>
      <ListRow
        title={
          chapters
            ? t('video.chapters.count', { count: chapters.length })
            : t('video.editor.addChapters')
        }
        subtitle={t('video.editor.chaptersHint')}
        leading={<IconTile icon={ListOrdered} />}
        hasChevron
        onPress={() => navigation.navigate('ChapterEditor', { courseId, materialId: id })}
      >
        <SyncMark recordId={getVideoRecordId(id, 'chapters')} className="mt-1" />
      </ListRow>
      <VideoFileRow courseId={courseId} material={material} field="captionsKey" />
      {hasPosterRow && <VideoFileRow courseId={courseId} material={material} field="posterKey" />}
    </ListGroup>
  );
}
