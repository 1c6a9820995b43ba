import type { LucideIcon } from 'lucide-react-native';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from './Button';
import { Message } from './Message';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  isOpen: boolean;
  onClose(): void;
  title: string;
  description: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The caller closes the sheet, so that it can stay open while a request runs or fails. */
  onConfirm(): void;
  icon?: LucideIcon;
  tone?: 'danger' | 'primary';
  isLoading?: boolean;
  children?: ReactNode;
}

/** Confirms an action, by default a destructive one. */
export function ConfirmSheet({
  isOpen,
  onClose,
  title,
  description,
  confirmLabel,
  cancelLabel,
  onConfirm,
  icon = Trash,
  tone = 'danger',
  isLoading,
  children,
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title} isTitleHidden>
      <Message icon={icon} tone={tone} title={title} description={description} />
      {children}
      <View className="gap-3">
        <Button variant={tone} label={confirmLabel} isLoading={isLoading} onPress={onConfirm} />
        <Button variant="outline" label={cancelLabel ?? t('common.cancel')} onPress={onClose} />
      </View>
    </Sheet>
  );
}
