import Send from 'lucide-react-native/icons/send';
import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { IconButton } from '@/components/ui/IconButton';
import { useIsNarrowWindow } from '@/hooks/use-window-size';
import type { Project } from '@/services/generated/api';
import { useSubmissionActions } from '../hooks/use-submission-actions';
import { DeleteProjectSheet } from './DeleteProjectSheet';
import { SaveStatus } from './SaveStatus';

export function ProjectHeader({ project }: { project: Project }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrowWindow = useIsNarrowWindow();
  const [sheet, setSheet] = useState<'menu' | 'milestones' | 'delete' | null>(null);
  const closeSheet = (): void => setSheet(null);
  const editDetails = (): void => navigation.navigate('ProjectDetails', { projectId: project.id });
  const milestoneActions = useSubmissionActions(project);
  const submitAction: SheetAction = {
    icon: Send,
    label: t('submissions.start'),
    onPress: () => setSheet('milestones'),
  };

  return (
    <>
      <ScreenHeader
        actions={
          <>
            <IconButton icon={Pencil} label={t('projects.editDetails')} onPress={editDetails} />
            <IconButton
              icon={Ellipsis}
              label={t('common.moreOptions')}
              onPress={() => setSheet('menu')}
            />
          </>
        }
      >
        {!isNarrowWindow && <SaveStatus projectId={project.id} className="self-end" />}
      </ScreenHeader>
      <ActionSheet
        isOpen={sheet === 'menu'}
        onClose={closeSheet}
        title={project.title}
        actions={[
          { icon: Pencil, label: t('projects.editDetails'), onPress: editDetails },
          ...(milestoneActions.length > 0 ? [submitAction] : []),
          {
            icon: Trash,
            label: t('projects.delete'),
            isDestructive: true,
            onPress: () => setSheet('delete'),
          },
        ]}
      />
      <ActionSheet
        isOpen={sheet === 'milestones'}
        onClose={closeSheet}
        title={t('submissions.chooseMilestone')}
        actions={milestoneActions}
      />
      <DeleteProjectSheet project={project} isOpen={sheet === 'delete'} onClose={closeSheet} />
    </>
  );
}
