import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import type { ChapterPlayback } from '../chapters/use-chapter-playback';
import { MaterialHeader } from '../components/MaterialHeader';
import { ModuleMaterialsButton } from '../components/ModuleMaterialsButton';
import type { MaterialViewProps } from '../material-view';
import { hasTimedContent } from './video-layout';
import { VideoSettingsButton } from './VideoSettingsButton';

interface VideoHeaderProps extends Pick<MaterialViewProps, 'module' | 'material'> {
  playback: ChapterPlayback;
}

export function VideoHeader({ module, material, playback }: VideoHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { chapters, index } = playback;
  const materialsButton = <ModuleMaterialsButton module={module} material={material} />;
  if (!hasTimedContent(material))
    return <MaterialHeader module={module} material={material} actions={materialsButton} />;

  return (
    <ScreenHeader
      title={material.title}
      subtitle={
        index < 0
          ? module.title
          : t('video.chapters.position', { number: index + 1, count: chapters.length })
      }
      actions={
        <>
          <VideoSettingsButton courseId={module.courseId} material={material} />
          {materialsButton}
        </>
      }
    />
  );
}
