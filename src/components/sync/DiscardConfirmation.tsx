import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../ui/Button';
import { DoubleTapGuard } from '../ui/DoubleTapGuard';

interface DiscardConfirmationProps {
  isDisabled: boolean;
  onKeep(): void;
  onDiscard(): void;
}

/** Confirms inline, because an unsent edit is already inside a sheet. */
export function DiscardConfirmation({
  isDisabled,
  onKeep,
  onDiscard,
}: DiscardConfirmationProps): ReactElement {
  const { t } = useTranslation();
  const buttonProps = { size: 'small', className: 'grow', isDisabled } as const;

  return (
    <View className="flex-row flex-wrap gap-2">
      <Button {...buttonProps} variant="outline" label={t('sync.keep')} onPress={onKeep} />
      <Button
        {...buttonProps}
        variant="danger"
        label={t('sync.confirmDiscard')}
        onPress={onDiscard}
      />
      <DoubleTapGuard />
    </View>
  );
}
