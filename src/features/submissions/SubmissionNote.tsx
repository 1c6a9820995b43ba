import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';

export function SubmissionNote({ note }: { note: string | null }): ReactElement | null {
  const { t } = useTranslation();
  if (!note) return null;
  return (
    <View className="gap-0.5 rounded-input bg-muted px-4 py-3">
      <Text variant="overline" color="muted-foreground">
        {t('submissions.feedback.note')}
      </Text>
      <Text selectable variant="control" className="font-normal">
        {note}
      </Text>
    </View>
  );
}
