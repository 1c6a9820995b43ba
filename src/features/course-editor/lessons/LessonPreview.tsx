import Eye from 'lucide-react-native/icons/eye';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/layout/EmptyState';
import type { ImageMetadata } from '@/components/markdown/MarkdownImage';
import { MarkdownList } from '@/components/markdown/MarkdownList';
import { parseLesson } from '@/components/markdown/parse-lesson';
import { Text } from '@/components/ui/Text';
import { normalizeLine } from '@server/http/validation.rules';
import type { MarkdownValues } from './use-markdown-editor';

interface LessonPreviewProps {
  values: MarkdownValues;
  images: ImageMetadata[];
}

export function LessonPreview({
  values: { title, body },
  images,
}: LessonPreviewProps): ReactElement {
  const { t } = useTranslation();
  const blocks = useMemo(() => parseLesson(normalizeLine(title), body), [title, body]);
  if (blocks.length === 0) {
    return (
      <EmptyState
        icon={Eye}
        tone="neutral"
        title={t('staff.lesson.emptyPreviewTitle')}
        description={t('staff.lesson.emptyPreviewDescription')}
      />
    );
  }
  return (
    <MarkdownList
      blocks={blocks}
      images={images}
      ListHeaderComponent={<Text variant="title">{title}</Text>}
    />
  );
}
