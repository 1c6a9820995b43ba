import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/layout/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { useSession } from '@/session/session-context';

/** Replaces the editor of a duplicate that the server has not made yet. */
export function QueuedCopy(): ReactElement {
  const { t } = useTranslation();
  const { mutationQueue } = useSession();
  return (
    <Screen>
      <ScreenHeader title={t('staff.editor.title')} />
      <ScreenScrollView>
        <SyncBanner hasRefreshError={false} onRetry={mutationQueue.flushMutations} />
        <EmptyState
          icon={Copy}
          title={t('staff.editor.copyingTitle')}
          description={t('staff.editor.copyingDescription')}
        />
      </ScreenScrollView>
    </Screen>
  );
}
