import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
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
import { isLongTitle } from '@/lib/is-long-title';
import { useMaterialFile } from '@/queries/downloads';
import type { NoteTarget } from '../material-view';
import { MaterialNoteList } from '../notes/MaterialNoteList';
import { PLAYBACK_RATES, playbackRatePreference } from './playback-rate';

interface VideoDetailsProps extends MaterialDownloadProps {
  noteTarget: NoteTarget | null;
}

function VideoTitle(props: MaterialDownloadProps): ReactElement {
  const { t } = useTranslation();
  const { courseId, material } = props;
  const { path } = useMaterialFile(courseId, material);
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1 gap-0.5">
        <Text role="heading" variant={isLongTitle(material.title) ? 'subheading' : 'heading'}>
          {material.title}
        </Text>
        <MaterialDownloadCaption
          {...props}
          prefix={path ? t('materials.video.saved') : describeMaterial(material)}
        />
      </View>
      <View className="rounded-full bg-muted">
        <MaterialDownloadButton {...props} />
      </View>
    </View>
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
      <VideoTitle courseId={courseId} material={material} />
      {material.url ? (
        <ListGroup>
          <YouTubeRow url={material.url} />
        </ListGroup>
      ) : null}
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
    </ScreenScrollView>
  );
}
