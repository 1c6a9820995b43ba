import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCourseContent } from '@/queries/courses/course-content';
import { useCourseDetail } from '@/queries/courses/courses';
import { useUpload } from '@/queries/files/uploads';
import { StoredImage } from '../StoredImage';
import { Text } from '../ui/Text';
import { formatFieldValue, getFieldLabel, isCropField } from './conflict-fields';
import { PortfolioPartValue } from './PortfolioPartValue';

interface FieldValueProps<Value = unknown> {
  field: string;
  value: Value;
  /** The payload of the edit, which names the record's parents. */
  payload: unknown;
}

function ImageValue({ field, value, payload }: FieldValueProps<string>): ReactElement {
  return (
    <View className="h-24 w-32 overflow-hidden rounded-thumbnail">
      <StoredImage fileKey={value} variant="thumbnail" label={getFieldLabel(field, payload)} />
    </View>
  );
}

function FileValue({ field, value, payload }: FieldValueProps<string>): ReactElement {
  const { t } = useTranslation();
  const name = useUpload(value)?.name ?? t('conflicts.savedFile');
  if (!isCropField(field, payload)) return <Text variant="label">{name}</Text>;
  // Two crops of a work item's photo can differ only at their edges.
  return (
    <View className="h-28">
      <StoredImage
        fileKey={value}
        variant="thumbnail"
        contentFit="contain"
        label={getFieldLabel(field, payload)}
      />
    </View>
  );
}

function CourseValue({ value }: FieldValueProps<string>): ReactElement {
  const { t } = useTranslation();
  const course = useCourseDetail(value).data;
  return <Text variant="label">{course?.title ?? t('conflicts.unknownRecord')}</Text>;
}

function CoursePartValue({ value, payload }: FieldValueProps<string>): ReactElement {
  const { t } = useTranslation();
  const content = useCourseContent((payload as { courseId: string }).courseId).data;
  const parts = content ? [...content.modules, ...content.milestones] : [];
  const part = parts.find(({ id }) => id === value);
  return <Text variant="label">{part?.title ?? t('conflicts.unknownRecord')}</Text>;
}

const REFERENCE_COMPONENTS: Record<string, (props: FieldValueProps<string>) => ReactElement> = {
  coverKey: ImageValue,
  photoKey: ImageValue,
  posterKey: ImageValue,
  fileKey: FileValue,
  captionsKey: FileValue,
  courseId: CourseValue,
  moduleId: CoursePartValue,
  milestoneId: CoursePartValue,
  sectionId: PortfolioPartValue,
  coverItemId: PortfolioPartValue,
};

/** Shows a field's value as the user knows it: an id as its record, and a key as its file. */
export function FieldValue({ field, value, payload }: FieldValueProps): ReactElement {
  const Reference = REFERENCE_COMPONENTS[field];
  return Reference && typeof value === 'string' ? (
    <Reference field={field} value={value} payload={payload} />
  ) : (
    <Text variant="label">{formatFieldValue(field, value)}</Text>
  );
}
