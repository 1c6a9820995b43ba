import ImagePlus from 'lucide-react-native/icons/image-plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CourseCover } from '@/components/CourseCover';
import { FilePickerSheets } from '@/components/picker/FilePickerSheets';
import { useFilePicker } from '@/components/picker/use-file-picker';
import { Button } from '@/components/ui/Button';
import { useEnqueueMutation } from '@/queries/core/use-mutation-queue';
import { useUpload } from '@/queries/files/uploads';
import type { Course } from '@/services/generated/api';
import { UploadButtons } from '../components/UploadButtons';
import { UploadCaption } from '../components/UploadCaption';
import { setCourseCover } from '../queries/courses.mutations';

/** A chosen cover is queued at once, apart from the form's other fields. */
export function CoverField({ course }: { course: Course }): ReactElement {
  const { t } = useTranslation();
  const enqueueMutation = useEnqueueMutation();
  const upload = useUpload(course.coverKey);
  const saveCover = (coverKey: string | null): Promise<boolean> =>
    enqueueMutation(setCourseCover, {
      courseId: course.id,
      title: course.title,
      changes: { coverKey },
      expectedValues: { coverKey: course.coverKey },
    });
  const picker = useFilePicker({
    target: `course/${course.id}/cover`,
    purpose: 'cover',
    kinds: ['image'],
    onFile: ({ fileKey }) => saveCover(fileKey),
  });
  const removeAction = {
    label: t('staff.cover.remove'),
    icon: Trash,
    isDestructive: true,
    onPress: () => saveCover(null),
  };

  return (
    <View className="gap-1">
      <View>
        <CourseCover course={course} className="h-36 rounded-card" />
        <Button
          variant="outline"
          size="small"
          icon={ImagePlus}
          label={t(course.coverKey ? 'staff.cover.change' : 'staff.cover.add')}
          isLoading={picker.preparingCount > 0}
          onPress={picker.openPicker}
          className="absolute bottom-3 right-3 max-w-[90%]"
        />
      </View>
      {upload && (
        <View className="flex-row items-center pl-1.5">
          <View className="flex-1">
            <UploadCaption fileKey={course.coverKey} />
          </View>
          <UploadButtons upload={upload} />
        </View>
      )}
      <FilePickerSheets
        picker={picker}
        title={t('staff.cover.title')}
        extraActions={course.coverKey ? [removeAction] : []}
      />
    </View>
  );
}
