import CameraOff from 'lucide-react-native/icons/camera-off';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import ImageOff from 'lucide-react-native/icons/image-off';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createFailureLogger } from '@/lib/logger';
import { useSession } from '@/session/session-context';
import { Button } from '../ui/Button';
import { Message } from '../ui/Message';
import { Sheet } from '../ui/Sheet';
import type { FilePicker } from './use-file-picker';

const VARIANTS = {
  camera: { icon: CameraOff, alternativeSource: 'library', alternativeIcon: Images },
  library: { icon: ImageOff, alternativeSource: 'files', alternativeIcon: FolderOpen },
} as const;

export function PermissionSheet({ picker }: { picker: FilePicker }): ReactElement {
  const { t } = useTranslation();
  const { permissions } = useSession().device;
  const { sheet, purpose, closeSheet, pickFromSource } = picker;
  const isOpen = sheet?.name === 'permission';
  const permission = isOpen ? sheet.permission : 'camera';
  const { icon, alternativeSource, alternativeIcon } = VARIANTS[permission];
  const title = t(`picker.denied.${permission}.title`);
  const description = t(`picker.denied.${permission}.description`, {
    usage: purpose === 'captions' ? '' : t(`picker.cameraUsage.${purpose}`),
  });

  function openSettings(): void {
    closeSheet();
    permissions.openSettings().catch(createFailureLogger('open the system settings'));
  }

  return (
    <Sheet isOpen={isOpen} onClose={closeSheet} title={title} isTitleHidden>
      <Message icon={icon} tone="warning" title={title} description={description} />
      <View className="gap-3">
        <Button label={t('picker.openSettings')} onPress={openSettings} />
        <Button
          variant="tinted"
          icon={alternativeIcon}
          label={t(`picker.sources.${alternativeSource}`)}
          onPress={() => pickFromSource(alternativeSource)}
        />
      </View>
    </Sheet>
  );
}
