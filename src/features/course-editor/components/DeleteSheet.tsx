import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';

export interface DeleteSheetProps {
  isOpen: boolean;
  onClose(): void;
  recordTitle: string;
  description: string;
  onDelete(): void;
  /** Shown below `description`. */
  children?: ReactNode;
}

/** Confirms the deletion of the record that the screen edits, and closes the screen. */
export function DeleteSheet({
  recordTitle,
  onDelete,
  ...sheetProps
}: DeleteSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('staff.form.deleteTitle', { title: recordTitle })}
      confirmLabel={t('common.delete')}
      onConfirm={() => {
        navigation.goBack();
        onDelete();
      }}
    />
  );
}
