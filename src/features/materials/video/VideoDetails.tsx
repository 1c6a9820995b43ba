import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MaterialDownloadProps } from '@/components/downloads/download-props';
import { MaterialDownloadButton } from '@/components/downloads/MaterialDownloadButton';
import { MaterialDownloadCaption } from '@/components/downloads/MaterialDownloadCaption';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { MaterialIcon } from '@/components/MaterialIcon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { useOpenUrl } from '@/hooks/use-open-url';
import { usePreference } from '@/hooks/use-preference';
import { describeMaterial } from '@/lib/describe-material';
import { useMaterialFile } from '@/queries/downloads';
import type { NoteTarget } from '../material-view';
import { MaterialNoteList } from '../notes/MaterialNoteList';
import { PLAYBACK_RATES, playbackRatePreference } from './playback-rate';

interface VideoDetailsProps extends MaterialDownloadProps {
  noteTarget: NoteTarget | null;
}

function DownloadRow(props: MaterialDownloadProps): ReactElement {
  const { t } = useTranslation();
  const { path } = useMaterialFile(props.courseId, props.material);
  return (
    <ListRow
      title={t(path ? 'materials.video.saved' : 'materials.video.watchOffline')}
      leading={<MaterialIcon type="video" />}
      control={<MaterialDownloadButton {...props} />}
    >
      <MaterialDownloadCaption {...props} prefix={describeMaterial(props.material)} />
    </ListRow>
  );
}

function YouTubeRow({ url }: { url: string }): ReactElement {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  return (
    <ListRow
      title={t('materials.youTube.open')}
      subtitle={t('materials.youTube.notDownloadable')}
      leading={<MaterialIcon type="video" />}
      hasChevron
      onPress={() => openUrl(url)}
    />
  );
}

export function VideoDetails({ courseId, material, noteTarget }: VideoDetailsProps): ReactElement {
  const { t } = useTranslation();
  const [playbackRate, savePlaybackRate] = usePreference(playbackRatePreference);
  return (
    <ScreenScrollView contentContainerStyle={{ paddingTop: 16 }}>
      <Text role="heading" variant="heading">
        {material.title}
      </Text>
      <SegmentedControl
        label={t('materials.video.speed')}
        options={PLAYBACK_RATES.map((rate) => ({
          value: rate,
          label: t('materials.video.rate', { rate }),
        }))}
        value={playbackRate}
        onChange={savePlaybackRate}
      />
      {noteTarget && (
        <>
          <SectionHeader title={t('notes.title')} />
          <MaterialNoteList material={material} onSeek={noteTarget.seekTo} />
        </>
      )}
      <ListGroup>
        {material.url ? (
          <YouTubeRow url={material.url} />
        ) : (
          <DownloadRow courseId={courseId} material={material} />
        )}
      </ListGroup>
    </ScreenScrollView>
  );
}
