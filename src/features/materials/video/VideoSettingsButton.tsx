import Settings from 'lucide-react-native/icons/settings-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MaterialDownloadProps } from '@/components/downloads/download-props';
import { IconButton } from '@/components/ui/IconButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Switch } from '@/components/ui/Switch';
import { usePreference } from '@/hooks/use-preference';
import { captionsPreference } from '../captions/captions-preference';
import { SpeedControl } from './SpeedControl';
import { VideoTitle } from './VideoTitle';

/** Opens the download, the speed and the captions switch. */
export function VideoSettingsButton({ courseId, material }: MaterialDownloadProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [showsCaptions, saveShowsCaptions] = usePreference(captionsPreference);
  const captionsLabel = t('video.captions.title');
  return (
    <>
      <IconButton icon={Settings} label={t('video.settings')} onPress={() => setIsOpen(true)} />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('video.settings')}
        isTitleHidden
      >
        <VideoTitle courseId={courseId} material={material} />
        <SpeedControl />
        {material.captionsKey ? (
          <ListGroup>
            <ListRow
              title={captionsLabel}
              subtitle={t('video.captions.description')}
              control={
                <Switch label={captionsLabel} value={showsCaptions} onChange={saveShowsCaptions} />
              }
            />
          </ListGroup>
        ) : null}
      </Sheet>
    </>
  );
}
