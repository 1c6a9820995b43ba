import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SearchField } from '../ui/SearchField';
import { TextButton } from '../ui/TextButton';
import { useBackButton } from '../ui/use-back-button';

interface FindHeaderProps {
  text: string;
  onChangeText(text: string): void;
  onClose(): void;
}

export function FindHeader({ text, onChangeText, onClose }: FindHeaderProps): ReactElement {
  const { t } = useTranslation();
  useBackButton(true, onClose);

  return (
    <View className="flex-row items-center gap-3 px-5 pb-2.5 pt-0.5">
      <View className="flex-1">
        <SearchField
          autoFocus={text === ''}
          placeholder={t('pdf.find.title')}
          value={text}
          onChangeText={onChangeText}
        />
      </View>
      <TextButton label={t('common.done')} onPress={onClose} />
    </View>
  );
}
