import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../ui/Button';

interface ChoiceButtonsProps {
  onSelectOwn(): void;
  onSelectSaved(): void;
  /** Omitted for values that cannot be combined, such as two dates. */
  onEdit?(): void;
}

export function ChoiceButtons({
  onSelectOwn,
  onSelectSaved,
  onEdit,
}: ChoiceButtonsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-3">
      <Button label={t('conflicts.useMine')} onPress={onSelectOwn} />
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="outline"
          className="grow"
          label={t('conflicts.keepSaved')}
          onPress={onSelectSaved}
        />
        {onEdit && (
          <Button
            variant="outline"
            className="grow"
            label={t('conflicts.editBoth')}
            onPress={onEdit}
          />
        )}
      </View>
    </View>
  );
}
