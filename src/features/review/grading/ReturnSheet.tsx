import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Message } from '@/components/ui/Message';
import { Sheet } from '@/components/ui/Sheet';

interface ReturnSheetProps {
  isOpen: boolean;
  onClose(): void;
  title: string;
  description: string;
  confirmLabel: string;
  onConfirm(): void;
}

/** Confirms a return, which cannot be undone. It closes before it calls `onConfirm`. */
export function ReturnSheet({
  description,
  confirmLabel,
  onConfirm,
  ...sheetProps
}: ReturnSheetProps): ReactElement {
  const { t } = useTranslation();
  const { title, onClose } = sheetProps;
  return (
    <Sheet {...sheetProps} isTitleHidden>
      <Message icon={Send} title={title} description={description} />
      <View className="gap-3">
        <Button
          label={confirmLabel}
          onPress={() => {
            onClose();
            onConfirm();
          }}
        />
        <Button variant="outline" label={t('common.cancel')} onPress={onClose} />
      </View>
    </Sheet>
  );
}
