import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../ui/Button';

interface UnsentEditButtonsProps {
  isDisabled: boolean;
  onDiscard(): void;
  onRetry?(): void;
}

/** Discard confirms inline, because these buttons are already inside a sheet. */
export function UnsentEditButtons({
  isDisabled,
  onDiscard,
  onRetry,
}: UnsentEditButtonsProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const buttonProps = { size: 'small', className: 'grow', isDisabled } as const;

  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        {...buttonProps}
        variant="outline"
        // At full width, the second tap of a double tap could land on the confirmation.
        className="min-w-28"
        label={t(isConfirming ? 'sync.keep' : 'sync.discard')}
        onPress={() => setIsConfirming(!isConfirming)}
      />
      {isConfirming && (
        <Button
          {...buttonProps}
          variant="danger"
          label={t('sync.confirmDiscard')}
          onPress={onDiscard}
        />
      )}
      {!isConfirming && onRetry && (
        <Button {...buttonProps} variant="tinted" label={t('common.retry')} onPress={onRetry} />
      )}
    </View>
  );
}
