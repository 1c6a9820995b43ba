import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEnqueueMutation } from '@/queries/core/use-mutation-queue';
import type { Course, Material } from '@/services/generated/api';
import { DeleteButton } from '../components/DeleteButton';
import { deleteMaterial } from '../queries/materials.mutations';

export function DeleteMaterialButton({
  course,
  material: { id, moduleId, title, fileKey, url, body },
}: {
  course: Course;
  material: Material;
}): ReactElement {
  const { t } = useTranslation();
  const enqueueMutation = useEnqueueMutation();
  return (
    <DeleteButton
      label={t('staff.material.delete')}
      recordTitle={title}
      description={t('staff.material.deleteDescription', { count: course.seatsTaken })}
      onDelete={() =>
        enqueueMutation(deleteMaterial, {
          id,
          courseId: course.id,
          moduleId,
          title,
          expectedValues: { title, fileKey, url, body },
        })
      }
    />
  );
}
