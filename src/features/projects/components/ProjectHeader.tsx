import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { SyncMark } from '@/components/sync/SyncMark';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/IconButton';
import { useIsOnline } from '@/hooks/use-is-online';
import { useSyncStatus } from '@/queries/use-mutation-queue';
import type { Project } from '@/services/generated/api';
import { DeleteProjectSheet } from './DeleteProjectSheet';

function SaveStatus({ projectId }: { projectId: string }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const status = useSyncStatus(projectId);
  if (status === 'synced')
    return <Badge icon={Check} label={t('projects.saved')} className="self-end" />;
  if (status === 'pending' && isOnline) {
    return <Badge icon={RefreshCw} label={t('projects.syncing')} className="self-end" />;
  }
  return <SyncMark recordId={projectId} className="self-end" />;
}

export function ProjectHeader({ project }: { project: Project }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [sheet, setSheet] = useState<'menu' | 'delete' | null>(null);
  const closeSheet = (): void => setSheet(null);
  const editDetails = (): void => navigation.navigate('ProjectDetails', { projectId: project.id });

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
        <SaveStatus projectId={project.id} />
      </ScreenHeader>
      <ActionSheet
        isOpen={sheet === 'menu'}
        onClose={closeSheet}
        title={project.title}
        actions={[
          { icon: Pencil, label: t('projects.editDetails'), onPress: editDetails },
          {
            icon: Trash,
            label: t('projects.delete'),
            isDestructive: true,
            onPress: () => setSheet('delete'),
          },
        ]}
      />
      <DeleteProjectSheet project={project} isOpen={sheet === 'delete'} onClose={closeSheet} />
    </>
  );
}
