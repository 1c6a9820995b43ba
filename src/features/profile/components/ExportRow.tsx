import FileDown from 'lucide-react-native/icons/file-down';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeepAwake } from '@/components/KeepAwake';
import { ErrorNotice } from '@/components/layout/ErrorNotice';
import { Button } from '@/components/ui/Button';
import { Message } from '@/components/ui/Message';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useUnsentEdits } from '@/queries/core/use-mutation-queue';
import { useSession } from '@/session/session-context';
import { useDataExport } from '../hooks/use-data-export';
import { SettingsRow } from './SettingsRow';

function ExportPanel({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const role = useSession().account?.role ?? 'student';
  const hasFailedEdit = useUnsentEdits().some((edit) => edit.errorCode);
  const { run: exportData, isPending, error, savedSize } = useDataExport(onClose);
  const progressLabel = savedSize
    ? t('account.export.saving', { size: savedSize })
    : t('account.export.preparing');

  return (
    <>
      <Message
        icon={FileDown}
        title={t('account.export.title')}
        description={t(`account.export.description.${role}`)}
      />
      {hasFailedEdit ? (
        <Notice tone="warning" message={t('account.export.failedEdit')} />
      ) : (
        <ErrorNotice error={error} />
      )}
      {/* A locked phone suspends the app, and an export cannot be resumed. */}
      {isPending && <KeepAwake />}
      <View className="gap-3">
        <Button
          label={isPending ? progressLabel : t('account.export.start')}
          isLoading={isPending}
          isDisabled={hasFailedEdit}
          onPress={exportData}
        />
        <Button variant="outline" label={t('common.cancel')} onPress={onClose} />
      </View>
    </>
  );
}

export function ExportRow(): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = t('account.export.title');
  const closeSheet = (): void => setIsSheetOpen(false);

  return (
    <>
      <SettingsRow icon={FileDown} title={title} onPress={() => setIsSheetOpen(true)} />
      <Sheet isOpen={isSheetOpen} onClose={closeSheet} title={title} isTitleHidden>
        <ExportPanel onClose={closeSheet} />
      </Sheet>
    </>
  );
}
