import { useNavigation } from '@react-navigation/native';
import { pick } from 'es-toolkit/object/pick';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCwSquare from 'lucide-react-native/icons/rotate-cw-square';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BottomBar } from '@/components/layout/BottomBar';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useToast } from '@/hooks/use-toast';
import { describeError } from '@/lib/error-messages';
import { useEnqueueMutation } from '@/queries/core/use-mutation-queue';
import { useSavedFile } from '@/queries/files/files';
import { useUpload } from '@/queries/files/uploads';
import { replaceWorkItemFile, WORK_FILE_FIELDS } from '@/queries/projects/work-items.mutations';
import type { WorkItem } from '@/services/generated/api';
import { useSession } from '@/session/session-context';
import { MAX_FONT_SCALES } from '@/theme/font-scaling';
import { INITIAL_CROP, rotateCrop } from './crop-geometry';
import { CropCanvas } from './CropCanvas';
import { enqueueCroppedPhoto } from './enqueue-cropped-photo';

interface CropEditorProps {
  item: WorkItem;
  projectTitle: string;
}

export function CropEditor({ item, projectTitle }: CropEditorProps): ReactElement {
  const { id, projectId, fileKey } = item;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useSession();
  const showToast = useToast();
  const enqueueMutation = useEnqueueMutation();
  const upload = useUpload(fileKey);
  const original = useSavedFile({ fileKey, variant: 'original' }, !upload);
  const [crop, setCrop] = useState(INITIAL_CROP);
  const isOriginalMissing = !upload && original.isError;
  const hasChanges = !isEqual(crop, INITIAL_CROP);

  const saveAction = useAsyncAction(async () => {
    const result = await enqueueCroppedPhoto(session, item, crop);
    if ('reason' in result) return showToast({ message: result.reason });
    const isQueued = await enqueueMutation(replaceWorkItemFile, {
      id,
      projectId,
      projectTitle,
      changes: { fileKey: result.fileKey },
      expectedValues: { fileKey },
      file: pick(result, WORK_FILE_FIELDS),
      previousFile: pick(item, WORK_FILE_FIELDS),
    });
    if (isQueued && navigation.isFocused()) navigation.goBack();
  });

  return (
    <Screen>
      <ScreenHeader
        title={t('projects.crop.title')}
        actions={
          hasChanges && (
            <TextButton label={t('projects.crop.reset')} onPress={() => setCrop(INITIAL_CROP)} />
          )
        }
      />
      <View className="flex-1 overflow-hidden bg-muted">
        <CropCanvas
          item={item}
          crop={crop}
          onRegionChange={(updateRegion) =>
            setCrop((current) => ({ ...current, region: updateRegion(current.region) }))
          }
        />
      </View>
      <BottomBar>
        {isOriginalMissing ? (
          <Notice
            tone="warning"
            icon={CloudOff}
            message={t('projects.crop.originalMissing')}
            detail={t('common.retry')}
            onPress={original.refetch}
          />
        ) : (
          <Text
            variant="caption"
            color="muted-foreground"
            maxFontSizeMultiplier={MAX_FONT_SCALES.bar}
            className="text-center"
          >
            {t('projects.crop.hint')}
          </Text>
        )}
        {saveAction.error ? (
          <Notice tone="danger" message={describeError(saveAction.error)} />
        ) : null}
        <View className="flex-row items-center gap-3">
          <IconButton
            variant="tinted"
            icon={RotateCwSquare}
            label={t('projects.crop.rotate')}
            onPress={() => setCrop(rotateCrop)}
          />
          <Button
            label={t('common.save')}
            isLoading={saveAction.isPending}
            isDisabled={!hasChanges || isOriginalMissing}
            onPress={saveAction.run}
            className="grow"
          />
        </View>
      </BottomBar>
    </Screen>
  );
}
