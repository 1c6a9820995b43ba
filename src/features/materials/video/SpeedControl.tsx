import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { usePreference } from '@/hooks/use-preference';
import { PLAYBACK_RATES, playbackRatePreference } from './playback-rate';

export function SpeedControl(): ReactElement {
  const { t } = useTranslation();
  const [playbackRate, savePlaybackRate] = usePreference(playbackRatePreference);
  return (
    <SegmentedControl
      label={t('materials.video.speed')}
      options={PLAYBACK_RATES.map((rate) => ({
        value: rate,
        label: t('materials.video.rate', { rate }),
      }))}
      value={playbackRate}
      onChange={savePlaybackRate}
    />
  );
}
