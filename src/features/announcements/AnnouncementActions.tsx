import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { deleteAnnouncement } from '@/queries/announcements/announcements.mutations';
import { useEnqueueMutation } from '@/queries/core/use-mutation-queue';
import type { Announcement } from '@/services/generated/api';
import { useSession } from '@/session/session-context';
import { CorrectionForm } from './CorrectionForm';

export function AnnouncementActions({
  announcement,
}: {
  announcement: Announcement;
}): ReactElement {
  const { t } = useTranslation();
  const { id, courseId, body } = announcement;
  const { drafts } = useSession();
  const navigation = useNavigation();
  const enqueueMutation = useEnqueueMutation();
  const [openSheet, setOpenSheet] = useState<'correct' | 'delete' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const draftId = `announcement-${id}`;

  async function confirmDeletion(): Promise<void> {
    closeSheet();
    const payload = { id, courseId, expectedValues: { body } };
    if (!(await enqueueMutation(deleteAnnouncement, payload))) return;
    navigation.goBack();
    await drafts.removeRecords([draftId]);
  }

  return (
    <>
      <IconButton
        icon={Pencil}
        label={t('announcements.correct')}
        onPress={() => setOpenSheet('correct')}
      />
      <IconButton
        icon={Trash}
        label={t('announcements.delete')}
        onPress={() => setOpenSheet('delete')}
      />
      <Sheet
        isOpen={openSheet === 'correct'}
        onClose={closeSheet}
        title={t('announcements.correct')}
      >
        <CorrectionForm announcement={announcement} draftId={draftId} onSaved={closeSheet} />
      </Sheet>
      <ConfirmSheet
        isOpen={openSheet === 'delete'}
        onClose={closeSheet}
        title={t('announcements.deleteTitle')}
        description={t('announcements.deleteDescription')}
        confirmLabel={t('common.delete')}
        onConfirm={confirmDeletion}
      />
    </>
  );
}
