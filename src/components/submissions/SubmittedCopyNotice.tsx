import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOwnSubmissions } from '@/queries/submissions/submissions';
import type { WorkItem } from '@/services/generated/api';
import { Notice } from '../ui/Notice';

/** For the confirmation of a deletion. Renders nothing unless one of `items` was submitted. */
export function SubmittedCopyNotice({ items }: { items: WorkItem[] }): ReactElement | null {
  const { t } = useTranslation();
  const submittedItems = useOwnSubmissions().data?.flatMap((submission) => submission.items);
  const submittedKeys = new Set(submittedItems?.map(({ fileKey }) => fileKey));
  const count = items.filter(({ fileKey }) => submittedKeys.has(fileKey)).length;
  if (count === 0) return null;
  return <Notice tone="primary" icon={Send} message={t('submissions.copyStays', { count })} />;
}
