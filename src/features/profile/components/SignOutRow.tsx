import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorNotice } from '@/components/layout/ErrorNotice';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Switch } from '@/components/ui/Switch';
import { useAsyncAction } from '@/hooks/use-async-action';
import { formatBytes } from '@/lib/format-bytes';
import { useDownloadedBytes } from '@/queries/downloads/downloads';
import { endSession } from '@/session/end-session';
import { useSession } from '@/session/session-context';
import { useUnsentCounts } from '../hooks/use-unsent-counts';
import { SettingsRow } from './SettingsRow';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const { editCount, uploadCount } = useUnsentCounts();
  const downloadedBytes = useDownloadedBytes();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [removesDownloads, setRemovesDownloads] = useState(false);
  const keepsDownloads = downloadedBytes > 0 && !removesDownloads;
  const signOut = useAsyncAction(() => endSession(session, { keepsDownloads }));

  function openSheet(): void {
    setRemovesDownloads(false);
    setIsSheetOpen(true);
  }

  return (
    <>
      <SettingsRow icon={LogOut} title={t('profile.signOut.label')} onPress={openSheet} />
      <ConfirmSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        icon={LogOut}
        title={t('profile.signOut.title')}
        description={t('profile.signOut.description')}
        confirmLabel={t(
          editCount + uploadCount > 0 ? 'profile.signOut.confirmWithLoss' : 'profile.signOut.label',
        )}
        isLoading={signOut.isPending}
        onConfirm={signOut.run}
      >
        {editCount > 0 && (
          <Notice tone="warning" message={t('profile.signOut.unsentEdits', { count: editCount })} />
        )}
        {uploadCount > 0 && (
          <Notice
            tone="warning"
            message={t('profile.signOut.unsentUploads', { count: uploadCount })}
          />
        )}
        {downloadedBytes > 0 && (
          <ListGroup>
            <ListRow
              title={t('profile.signOut.removeDownloads')}
              subtitle={t('profile.signOut.removeDownloadsHint', {
                size: formatBytes(downloadedBytes),
              })}
              control={
                <Switch
                  label={t('profile.signOut.removeDownloads')}
                  value={removesDownloads}
                  onChange={setRemovesDownloads}
                />
              }
            />
          </ListGroup>
        )}
        <ErrorNotice error={signOut.error} />
      </ConfirmSheet>
    </>
  );
}
