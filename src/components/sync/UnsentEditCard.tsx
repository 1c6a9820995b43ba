import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOnline } from '@/hooks/use-is-online';
import { describeErrorCode } from '@/lib/error-messages';
import type { QueuedMutation } from '@/offline/mutations/mutation';
import { useSession } from '@/providers/session-context';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

export function UnsentEditCard({ edit }: { edit: QueuedMutation }): ReactElement {
  const { t } = useTranslation();
  const { mutationQueue } = useSession();
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  const { title, text } = mutationQueue.getDefinition(edit).describeEdit(edit.payload);
  const waitingText = t(isOnline ? 'sync.sending' : 'sync.waitingForConnection');

  return (
    <Card className="gap-3">
      <View className="gap-0.5">
        <Text variant="label">{title}</Text>
        <Text variant="caption" color={edit.errorCode ? 'danger' : 'muted-foreground'}>
          {edit.errorCode ? describeErrorCode(edit.errorCode) : waitingText}
        </Text>
      </View>
      {text ? (
        <View className="rounded-tile bg-muted p-3">
          <Text selectable variant="caption" numberOfLines={edit.errorCode ? undefined : 3}>
            {text}
          </Text>
        </View>
      ) : null}
      {isConfirming ? (
        <View className="flex-row flex-wrap gap-2">
          <Button
            size="small"
            variant="outline"
            className="grow"
            label={t('sync.keep')}
            onPress={() => setIsConfirming(false)}
          />
          <Button
            size="small"
            variant="danger"
            className="grow"
            label={t('sync.confirmDiscard')}
            onPress={() => mutationQueue.discardMutation(edit)}
          />
        </View>
      ) : (
        <View className="flex-row flex-wrap gap-2">
          <Button
            size="small"
            variant="outline"
            className="grow"
            label={t('sync.discard')}
            onPress={() => setIsConfirming(true)}
          />
          {(isOnline || edit.errorCode !== null) && (
            <Button
              size="small"
              variant="tinted"
              className="grow"
              label={t('common.retry')}
              onPress={() => mutationQueue.retryMutation(edit)}
            />
          )}
        </View>
      )}
    </Card>
  );
}
