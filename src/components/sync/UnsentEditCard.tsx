import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useIsOnline } from '@/hooks/use-is-online';
import { useIsNarrowWindow } from '@/hooks/use-window-size';
import { describeErrorCode } from '@/lib/error-messages';
import { joinDetails } from '@/lib/join-details';
import { hasConflict } from '@/offline/conflicts/handle-conflict';
import type { UnsentMutation } from '@/offline/mutations/mutation';
import { useSession } from '@/session/session-context';
import { ReviewConflictButton } from '../conflicts/ReviewConflictButton';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { DiscardConfirmation } from './DiscardConfirmation';
import { EditCourseTitle } from './EditCourseTitle';
import { SaveCopyButton } from './SaveCopyButton';
import { UploadProgress } from './UploadProgress';

interface UnsentEditCardProps {
  edit: UnsentMutation;
  /** False when sending the same edit and files again cannot succeed. */
  isRetryable: boolean;
}

export function UnsentEditCard({ edit, isRetryable }: UnsentEditCardProps): ReactElement {
  const { t } = useTranslation();
  const { mutationQueue, uploadQueue } = useSession();
  const isNarrowWindow = useIsNarrowWindow();
  const isOnline = useIsOnline();
  const isSending = useStore(mutationQueue.sendingIdStore, (id) => id === edit.id);
  const queueErrorCode = useStore(mutationQueue.errorStore);
  const fileNames = useStore(uploadQueue.store, (uploads) =>
    joinDetails(edit.fileKeys.map((fileKey) => uploads[fileKey]?.name)),
  );
  const [isConfirming, setIsConfirming] = useState(false);
  const { title, text } = mutationQueue.getDefinition(edit).describeEdit(edit.payload);
  const { courseId } = edit.payload as { courseId?: string | null };
  const hasFailed = edit.errorCode !== null;
  const canRetry = hasFailed ? isRetryable : isOnline && queueErrorCode !== null;
  const hasActions = canRetry || hasConflict(edit) || (hasFailed && edit.fileKeys.length > 0);

  function describeStatus(): string {
    if (edit.errorCode === 'not_found')
      return t(edit.operation === 'create' ? 'sync.parentDeleted' : 'sync.recordDeleted');
    if (edit.errorCode) return describeErrorCode(edit.errorCode);
    if (!isOnline) return t('sync.upload.offline');
    if (isSending) return t('sync.sending');
    if (edit.isUploading) return t('sync.upload.uploading');
    return queueErrorCode ? describeErrorCode(queueErrorCode) : t('sync.waitingForEarlierEdit');
  }

  return (
    <Card className="gap-3">
      <View className="-mx-4 -my-3">
        <ListRow
          title={title}
          leading={
            !isNarrowWindow && (
              <IconTile
                icon={hasFailed ? CircleAlert : CloudUpload}
                tone={hasFailed ? 'danger' : 'warning'}
              />
            )
          }
          control={
            <IconButton
              variant="plain"
              icon={Trash}
              label={t('sync.discard')}
              isDisabled={isSending}
              onPress={() => setIsConfirming(true)}
            />
          }
        >
          {hasFailed && courseId ? <EditCourseTitle courseId={courseId} /> : null}
          {fileNames ? (
            <Text variant="caption" numberOfLines={2}>
              {fileNames}
            </Text>
          ) : null}
          <Text variant="caption" color={hasFailed ? 'danger' : 'muted-foreground'}>
            {describeStatus()}
          </Text>
        </ListRow>
      </View>
      {edit.fileKeys.map((fileKey) => (
        <UploadProgress key={fileKey} fileKey={fileKey} />
      ))}
      {text ? (
        <View className="rounded-tile bg-muted p-3">
          <Text selectable variant="caption" numberOfLines={hasFailed ? undefined : 3}>
            {text}
          </Text>
        </View>
      ) : null}
      {isConfirming && (
        <DiscardConfirmation
          isDisabled={isSending}
          onKeep={() => setIsConfirming(false)}
          onDiscard={() => mutationQueue.discardMutation(edit)}
        />
      )}
      {!isConfirming && hasActions && (
        <View className="flex-row flex-wrap gap-2">
          {hasFailed &&
            edit.fileKeys.map((fileKey) => <SaveCopyButton key={fileKey} fileKey={fileKey} />)}
          {hasConflict(edit) && <ReviewConflictButton edit={edit} />}
          {canRetry && (
            <Button
              className="grow"
              variant="tinted"
              size="small"
              label={t('common.retry')}
              isDisabled={isSending}
              onPress={() => mutationQueue.retryMutation(edit)}
            />
          )}
        </View>
      )}
    </Card>
  );
}
