import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';

const MAX_ENTRY_COUNT = 20;

export function InvalidEntries({ entries }: { entries: string[] }): ReactElement | null {
  const { t } = useTranslation();
  if (entries.length === 0) return null;
  return (
    <View className="gap-1 rounded-input bg-warning-subtle p-4">
      <Text role="heading" variant="subheading" color="warning">
        {t('people.classList.invalidTitle')}
      </Text>
      <Text variant="caption" color="warning" className="pb-1">
        {t('people.classList.invalidDescription')}
      </Text>
      {entries.slice(0, MAX_ENTRY_COUNT).map((entry) => (
        <Text key={entry} variant="caption" numberOfLines={2} className="font-semibold">
          {entry}
        </Text>
      ))}
      {entries.length > MAX_ENTRY_COUNT && (
        <Text variant="caption" color="warning">
          {t('people.classList.more', { count: entries.length - MAX_ENTRY_COUNT })}
        </Text>
      )}
    </View>
  );
}
