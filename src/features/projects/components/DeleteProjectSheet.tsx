import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SubmittedCopyNotice } from '@/components/submissions/SubmittedCopyNotice';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useEnqueueMutation } from '@/queries/core/use-mutation-queue';
import { deleteProject } from '@/queries/projects/projects.mutations';
import type { Project } from '@/services/generated/api';
import { usePortfolioCount, useReferringPortfolioIds } from '../hooks/use-portfolio-count';

interface DeleteProjectSheetProps {
  project: Project;
  isOpen: boolean;
  onClose(): void;
}

export function DeleteProjectSheet({
  project: { id, title, items },
  ...sheetProps
}: DeleteProjectSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const enqueueMutation = useEnqueueMutation();
  const portfolioCount = usePortfolioCount(items);
  const portfolioIds = useReferringPortfolioIds(items);
  const deletion = useAsyncAction(async () => {
    const expectedChildIds = [...items.map((item) => item.id), ...portfolioIds];
    if (await enqueueMutation(deleteProject, { id, title, expectedChildIds })) navigation.goBack();
  });

  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('projects.deleteTitle')}
      description={t('projects.deleteDescription', { title, count: items.length })}
      confirmLabel={t('projects.delete')}
      onConfirm={deletion.run}
    >
      {portfolioCount > 0 && (
        <Notice
          tone="warning"
          icon={BookOpen}
          message={t('projects.portfolioWarning', { count: portfolioCount })}
        />
      )}
      <SubmittedCopyNotice items={items} />
    </ConfirmSheet>
  );
}
