import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatTimestamp } from '@/components/submissions/submission-text';
import { useDeliveryState } from '@/components/submissions/use-delivery-state';
import { UnsentEditsSheet } from '@/components/sync/UnsentEditsSheet';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import type { UnsentSubmission } from '@/queries/submissions/unsent-submissions';
import { SubmissionNote } from '../SubmissionNote';
import { ItemStrip } from './ItemStrip';

const STAGE_ICONS = {
  offline: CloudOff,
  uploading: CloudUpload,
  sending: CloudUpload,
  delayed: Clock,
  interrupted: CircleAlert,
  refused: CircleAlert,
};

/** A submission that the server does not have yet, or has refused. */
export function DeliveryCard({ edit }: { edit: UnsentSubmission }): ReactElement {
  const { t } = useTranslation();
  const { stage, label, tone, errorMessage, percent } = useDeliveryState(edit);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { payload } = edit;
  const isRefused = stage === 'refused';
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile icon={STAGE_ICONS[stage]} tone={tone} />
        <View className="flex-1 gap-0.5">
          <Text variant="label" aria-live="polite">
            {label}
          </Text>
          {errorMessage !== null && (
            <Text role="alert" variant="caption" color="danger">
              {errorMessage}
            </Text>
          )}
          <Text variant="caption" color="muted-foreground">
            {isRefused
              ? t('submissions.delivery.kept')
              : t('submissions.delivery.timeRecorded', {
                  time: formatTimestamp(payload.submittedAt),
                })}
          </Text>
        </View>
      </View>
      {stage === 'uploading' && <ProgressBar percent={percent} label={label} />}
      <ItemStrip items={payload.items} />
      <SubmissionNote note={payload.note} />
      {isRefused && (
        <Button
          variant="tinted"
          size="small"
          label={t('submissions.delivery.resolve')}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      <UnsentEditsSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </Card>
  );
}
